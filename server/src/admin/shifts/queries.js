import { selectUsers } from '../../features/accounts/queries.js';
import { requireRecord } from '../../http/problems.js';
import { isUuid } from '../../http/requestValidation.js';
import { matchInstantRange, matchSearch } from '../lists/filters.js';

function matchPerson(searchText) {
  return matchSearch(['displayName', 'email'], searchText);
}

/** Builds a query on shifts or correction requests that adds each row's `displayName`. */
function selectWithPerson({ database }, table, { q, from, to }) {
  return database(table)
    .join('users', 'users.id', `${table}.userId`)
    .select(`${table}.*`, 'users.displayName')
    .where(matchPerson(q))
    .where(matchInstantRange('clockIn', { from, to }));
}

export function selectShifts(context, { userId, role, status, ...filters }) {
  const query = selectWithPerson(context, 'shifts', filters)
    .orderBy('clockIn', 'desc')
    .orderBy('shifts.id', 'desc');
  if (userId) query.where({ userId });
  if (role) query.where('shifts.role', role);
  if (status) query.where(status === 'needs_review' ? { needsReview: true } : { status });
  return query;
}

/** Pending requests come first, oldest first; then the latest decisions. */
export function selectCorrections(context, { status, ...filters }) {
  return selectWithPerson(context, 'correctionRequests', filters)
    .where(status ? { status } : {})
    .orderBy('decidedAt', 'desc')
    .orderBy(['correctionRequests.createdAt', 'correctionRequests.id']);
}

export function selectPersonOptions(context, searchText) {
  return selectUsers(context)
    .select('id', 'displayName', 'email')
    .where(matchPerson(searchText))
    .orderBy(['displayName', 'id']);
}

/** Also finds a deleted account, whose shifts stay on record. */
export async function requireShiftOwner({ database }, id) {
  const person =
    isUuid(id) && (await database('users').where({ id }).first('id', 'displayName', 'deletedAt'));
  return requireRecord(person, `user ${id}`);
}

export function countWaitingItems({ database }) {
  return database.first({
    reviewCount: database('shifts').where({ needsReview: true }).count(),
    correctionCount: database('correctionRequests').where({ status: 'pending' }).count(),
  });
}

export function listShiftChanges({ database }, shiftId) {
  return database('shiftChanges')
    .join('users', 'users.id', 'shiftChanges.staffId')
    .select('shiftChanges.*', 'users.displayName as staffName')
    .where({ shiftId })
    .orderBy('shiftChanges.id', 'desc');
}

export function listClockActions({ database }, shiftId) {
  return database('clockActions').where({ shiftId }).orderBy('type');
}

export function findPendingCorrection({ database }, shiftId) {
  return database('correctionRequests').where({ shiftId, status: 'pending' }).first();
}
