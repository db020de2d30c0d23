import { EQUIPMENT_SOURCE_STATUSES, formatEquipmentItems } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { assertSameRequest, hashRequestBody } from '../../http/idempotency.js';
import { Problem, requireRecord, STATUS_CONFLICT } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';
import { notifyUser } from '../notifications/service.js';
import {
  anonymizeEquipmentRequests,
  findEquipmentRequest,
  insertEquipmentRequest,
  updateEquipmentStatus,
} from './queries.js';

const USER_LIMIT = { name: 'equipment_requests_per_user', maxCount: 20, windowSeconds: 3600 };

const DECISION_SENTENCES = {
  approved: (summary) => `We approved ${summary}.`,
  declined: (summary) => `We can't provide ${summary}.`,
  fulfilled: (summary) => `We handed over ${summary}.`,
};

export async function requireEquipmentRequest(context, conditions) {
  const equipmentRequest = await findEquipmentRequest(context, conditions);
  return requireRecord(equipmentRequest, `equipment request ${conditions.id}`);
}

async function storeEquipmentRequest(context, userId, body) {
  await consumeRateLimit(context, USER_LIMIT, userId);
  const row = {
    id: body.id,
    userId,
    requestHash: hashRequestBody(body),
    org: body.org.trim(),
    itemType: body.itemType.trim(),
    qty: body.qty,
    purpose: body.purpose.trim(),
    createdAt: context.clock.now(),
  };
  return runWithRequesterLock(context, userId, (transaction) =>
    insertEquipmentRequest(transaction, row),
  );
}

/** Stores a member's request. A repeated `body` gets the same record. */
export async function submitEquipmentRequest(context, userId, body) {
  const conditions = { id: body.id };
  const isRepeat = Boolean(await findEquipmentRequest(context, conditions));
  const newRequest = isRepeat ? undefined : await storeEquipmentRequest(context, userId, body);
  const equipmentRequest = newRequest ?? (await findEquipmentRequest(context, conditions));
  assertSameRequest(equipmentRequest, { userId }, body);
  return { equipmentRequest, isNew: Boolean(newRequest) };
}

/** Returns the changed request, or undefined if its current status does not lead to `status`. */
async function changeStatus(context, conditions, { status, staffNote = '' }) {
  const timestampColumn = status === 'approved' ? 'approvedAt' : 'closedAt';
  const [equipmentRequest] = await updateEquipmentStatus(
    context,
    conditions,
    EQUIPMENT_SOURCE_STATUSES[status],
    { status, staffNote, [timestampColumn]: context.clock.now() },
  );
  return equipmentRequest;
}

function createStatusConflict({ id, status }, newStatus) {
  return new Problem(
    STATUS_CONFLICT,
    `equipment request ${id} is ${status} and cannot become ${newStatus}`,
  );
}

/** Cancels the user's own submitted request. Repeating the call changes nothing. */
export async function cancelEquipmentRequest(context, userId, id) {
  const status = 'cancelled';
  await changeStatus(context, { id, userId }, { status });
  const equipmentRequest = await requireEquipmentRequest(context, { id, userId });
  if (equipmentRequest.status !== status) throw createStatusConflict(equipmentRequest, status);
  return equipmentRequest;
}

function buildDecisionNotification(equipmentRequest) {
  const { id, org, status, staffNote } = equipmentRequest;
  const summary = `${formatEquipmentItems(equipmentRequest)} for ${org}`;
  return {
    kind: 'equipment',
    title: `Equipment request ${status}`,
    body: `${DECISION_SENTENCES[status](summary)} ${staffNote}`.trim(),
    path: `equipment-requests/${id}`,
    sendEmail: true,
  };
}

/**
 * Applies a staff decision and notifies the requester.
 *
 * @param {{ status: 'approved' | 'declined' | 'fulfilled', staffNote?: string }} decision
 */
export function decideEquipmentRequest(context, id, decision) {
  return runInTransaction(context, async (transaction) => {
    const equipmentRequest = await changeStatus(transaction, { id }, decision);
    if (!equipmentRequest) {
      const currentRequest = await requireEquipmentRequest(transaction, { id });
      throw createStatusConflict(currentRequest, decision.status);
    }
    const notification = buildDecisionNotification(equipmentRequest);
    await notifyUser(transaction, equipmentRequest.userId, notification);
    return equipmentRequest;
  });
}

/** Cancels a deleted account's open requests, and keeps of each request only what reports count. */
export async function detachEquipmentRequestsFromAccount(context, userId) {
  await updateEquipmentStatus(context, { userId }, ['submitted', 'approved'], {
    status: 'cancelled',
    closedAt: context.clock.now(),
  });
  await anonymizeEquipmentRequests(context, userId);
}
