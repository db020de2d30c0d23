import { assertSameRequest, hashRequestBody } from '../../http/idempotency.js';
import { Problem, requireRecord, STATUS_CONFLICT } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';
import { getOrganization } from '../organization/queries.js';
import { notifyCorrectionDecision } from '../shifts/notifications.js';
import { findShift } from '../shifts/queries.js';
import { runWithShiftLock } from '../shifts/service.js';
import { addShift, editShift } from '../shifts/staffChanges.js';
import { assertKnownRole, assertValidShiftEntry } from '../shifts/validation.js';
import { findCorrection, insertCorrection, updateCorrection } from './queries.js';

const USER_LIMIT = { name: 'corrections_per_user', maxCount: 30, windowSeconds: 24 * 3600 };

async function createCorrection(context, userId, body) {
  const { id, shiftId, role } = body;
  const times = { clockIn: new Date(body.clockIn), clockOut: new Date(body.clockOut) };
  const shift =
    shiftId && requireRecord(await findShift(context, { id: shiftId, userId }), `shift ${shiftId}`);
  const { shiftRoles } = await getOrganization(context);
  // A shift may keep a role that has since been retired.
  if (role !== shift?.role) assertKnownRole(role, shiftRoles);
  assertValidShiftEntry(context, times);
  await consumeRateLimit(context, USER_LIMIT, userId);

  const row = {
    id,
    userId,
    shiftId,
    role,
    ...times,
    reason: body.reason.trim(),
    requestHash: hashRequestBody(body),
    createdAt: context.clock.now(),
  };
  return runWithRequesterLock(
    context,
    userId,
    async (transaction) =>
      (await insertCorrection(transaction, row)) ?? findCorrection(transaction, id),
  );
}

/** Stores a volunteer's proposed times. A repeated request gets the same record. */
export async function requestCorrection(context, userId, body) {
  const existingCorrection = await findCorrection(context, body.id);
  const correction = existingCorrection ?? (await createCorrection(context, userId, body));
  assertSameRequest(correction, { userId }, body);
  return { correction, isNew: !existingCorrection };
}

async function requireCorrection(context, id) {
  return requireRecord(await findCorrection(context, id), `correction request ${id}`);
}

/** `applyCorrection(transaction, correction)` changes the hours and returns the shift. */
async function decideCorrection(context, id, { status, staffId, note }, applyCorrection) {
  const { userId } = await requireCorrection(context, id);
  return runWithShiftLock(context, userId, async (transaction) => {
    const correction = await requireCorrection(transaction, id);
    if (correction.status !== 'pending') {
      throw new Problem(STATUS_CONFLICT, `correction request ${id} is ${correction.status}`);
    }
    const shift = await applyCorrection?.(transaction, correction);
    const decidedCorrection = await updateCorrection(transaction, id, {
      status,
      shiftId: shift?.id ?? correction.shiftId,
      decidedAt: context.clock.now(),
      decidedBy: staffId,
      decisionNote: note || null,
    });
    await notifyCorrectionDecision(transaction, decidedCorrection, shift);
    return decidedCorrection;
  });
}

/** `shiftRevision` is the revision of the shift that staff compared the request with, if it has one. */
export function approveCorrection(context, id, { staffId, note, shiftRevision }) {
  function applyCorrection(transaction, { userId, shiftId, role, clockIn, clockOut }) {
    const entry = { role, clockIn, clockOut };
    const author = { staffId, reason: `Approved a correction request. ${note ?? ''}`.trim() };
    return shiftId
      ? editShift(transaction, { id: shiftId, revision: shiftRevision, ...entry }, author)
      : addShift(transaction, { userId, ...entry }, { ...author, source: 'correction' });
  }
  return decideCorrection(context, id, { status: 'approved', staffId, note }, applyCorrection);
}

export function declineCorrection(context, id, { staffId, note }) {
  return decideCorrection(context, id, { status: 'declined', staffId, note });
}
