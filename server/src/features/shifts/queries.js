import { ID_CONFLICT, Problem } from '../../http/problems.js';
import { SHIFT_OVERLAP } from './problems.js';

const PROBLEM_TYPES_BY_CONSTRAINT = {
  shifts_pkey: ID_CONFLICT,
  shifts_no_overlap: SHIFT_OVERLAP,
  // Two open shifts also overlap, and PostgreSQL reports whichever index was built first.
  shifts_one_open_per_user: SHIFT_OVERLAP,
};

export function translateConstraintViolation(error) {
  const problemType = PROBLEM_TYPES_BY_CONSTRAINT[error.constraint];
  throw problemType ? new Problem(problemType, `the shift violates ${error.constraint}`) : error;
}

/** Locks a user's row, even a deleted account's, until the transaction ends, and returns it. */
export function lockShiftOwner({ database }, id) {
  return database('users').where({ id }).forNoKeyUpdate().first('id');
}

export function findShift({ database }, conditions) {
  return database('shifts').where(conditions).first();
}

/** Lists a user's shifts from `startDate` up to but excluding `endDate`, newest first. */
export function listShifts({ database }, userId, startDate, endDate = 'infinity') {
  return database('shifts')
    .where({ userId })
    .where('localDate', '>=', startDate)
    .where('localDate', '<', endDate)
    .orderBy('clockIn', 'desc');
}

export function listOpenShifts({ database }) {
  return database('shifts').where({ status: 'open' });
}

export function sumShiftsByRoleBefore({ database }, userId, endDate) {
  return database('shifts')
    .where({ userId })
    .where('localDate', '<', endDate)
    .where('netMinutes', '>', 0)
    .select('role')
    .sum('netMinutes as netMinutes')
    .count('* as shiftCount')
    .min('localDate as firstDate')
    .groupBy('role')
    .orderBy('firstDate');
}

export function insertShifts({ database }, shifts) {
  return database('shifts').insert(shifts).returning('*').catch(translateConstraintViolation);
}

/** The caller must hold the user's lock, and have read `shift` under it. */
export async function updateShift({ database }, shift, changes) {
  const [row] = await database('shifts')
    .where({ id: shift.id })
    .update({ ...changes, revision: shift.revision + 1 })
    .returning('*')
    .catch(translateConstraintViolation);
  return row;
}

/** Returns the shift, or undefined if it was already marked or no longer needs review. */
export async function markAutoCloseNotified({ database, clock }, id) {
  const [row] = await database('shifts')
    .where({ id, needsReview: true, autoCloseNotifiedAt: null })
    .update({ autoCloseNotifiedAt: clock.now() })
    .returning('*');
  return row;
}

export async function deleteCoordinates({ database }, userId) {
  await database('shifts')
    .where({ userId })
    .update({ inLat: null, inLng: null, outLat: null, outLng: null });
  // A request's coordinates could be recovered from its hash by trying nearby values.
  await database('clockActions').where({ userId }).update({ requestHash: null });
}

export function insertShiftChanges({ database }, changes) {
  return database('shiftChanges').insert(changes);
}
