import {
  buildShiftTimes,
  CLOCK_ACTION_MAX_AGE_HOURS,
  CLOCK_ACTION_MAX_SKEW_MINUTES,
  CLOCK_IN_RADIUS_METERS,
  getClockOutRefusal,
  getDistanceMeters,
  HOUR_MS,
  MINUTE_MS,
} from '@respruce/rules';
import { assertSameRequest, hashRequestBody } from '../../http/idempotency.js';
import {
  ACCOUNT_CLOSED,
  INVALID_REQUEST,
  Problem,
  requireRecord,
  UNAUTHENTICATED,
} from '../../http/problems.js';
import { getOrganization, getWarehouse } from '../organization/queries.js';
import {
  ACTION_IN_FUTURE,
  ACTION_TOO_OLD,
  ALREADY_CLOCKED_IN,
  getRuleProblemType,
  TOO_FAR_FROM_WAREHOUSE,
  WAREHOUSE_NOT_SET,
} from './problems.js';
import {
  findClockAction,
  findShift,
  insertClockAction,
  insertShifts,
  updateShift,
} from './queries.js';
import { runWithShiftLock } from './service.js';
import { assertKnownRole } from './validation.js';

// The app resends actions that Swift code sent first, and the two spell UUIDs and dates differently.
function parseClockAction(body) {
  const { type, role = null, lat = null, lng = null } = body;
  if ((lat === null) !== (lng === null)) {
    throw new Problem(INVALID_REQUEST, 'lat and lng must be sent together');
  }
  if (type === 'clock_in' && (role === null || lat === null)) {
    throw new Problem(INVALID_REQUEST, 'role, lat and lng are required when type is clock_in');
  }
  return {
    id: body.id.toLowerCase(),
    shiftId: body.shiftId.toLowerCase(),
    occurredAt: new Date(body.occurredAt),
    type,
    role,
    lat,
    lng,
  };
}

function assertRecent({ occurredAt }, now) {
  if (now - occurredAt > CLOCK_ACTION_MAX_AGE_HOURS * HOUR_MS) {
    throw new Problem(
      ACTION_TOO_OLD,
      `occurredAt must be within ${CLOCK_ACTION_MAX_AGE_HOURS} hours of server time; received ${occurredAt.toISOString()}`,
    );
  }
  if (occurredAt - now > CLOCK_ACTION_MAX_SKEW_MINUTES * MINUTE_MS) {
    throw new Problem(
      ACTION_IN_FUTURE,
      `occurredAt must be at most ${CLOCK_ACTION_MAX_SKEW_MINUTES} minutes after server time; received ${occurredAt.toISOString()}`,
    );
  }
}

function assertAtWarehouse(position, warehouse) {
  if (!warehouse) throw new Problem(WAREHOUSE_NOT_SET, 'organization.warehouse is null');
  const distanceMeters = getDistanceMeters(position, warehouse);
  if (distanceMeters > CLOCK_IN_RADIUS_METERS) {
    throw new Problem(
      TOO_FAR_FROM_WAREHOUSE,
      `lat and lng must be within ${CLOCK_IN_RADIUS_METERS} m of the warehouse; they are ${Math.ceil(distanceMeters)} m away`,
      { distanceMeters: Math.ceil(distanceMeters) },
    );
  }
}

async function applyClockIn(transaction, { user, openShift }, action) {
  if (user.accountStatus === 'closed') throw new Problem(ACCOUNT_CLOSED);
  const organization = await getOrganization(transaction);
  assertAtWarehouse(action, getWarehouse(organization));
  assertKnownRole(action.role, organization.shiftRoles);
  if (openShift) throw new Problem(ALREADY_CLOCKED_IN, `shift ${openShift.id} is open`);

  const [shift] = await insertShifts(transaction, [
    {
      id: action.shiftId,
      userId: user.id,
      role: action.role,
      status: 'open',
      source: 'clock',
      inLat: action.lat,
      inLng: action.lng,
      ...buildShiftTimes(action.occurredAt, null),
    },
  ]);
  return shift;
}

async function applyClockOut(transaction, { user, openShift }, { shiftId, occurredAt, lat, lng }) {
  const shift =
    openShift?.id === shiftId
      ? openShift
      : await findShift(transaction, { id: shiftId, userId: user.id });
  requireRecord(shift, `shift ${shiftId}`);

  const refusalCode = getClockOutRefusal(shift, occurredAt);
  if (refusalCode) {
    throw new Problem(
      getRuleProblemType(refusalCode),
      `shift ${shiftId} with status ${shift.status} cannot end at ${occurredAt.toISOString()}`,
    );
  }
  return updateShift(transaction, shift, {
    status: 'closed',
    outLat: lat,
    outLng: lng,
    ...buildShiftTimes(shift.clockIn, occurredAt),
  });
}

/**
 * Applies a clock-in or clock-out once. A repeat succeeds at any age, changes nothing, and returns
 * the shift in its current state. A refusal records nothing, so a clock-out that arrives before its
 * clock-in can be sent again.
 */
export function submitClockAction(context, userId, body) {
  const action = parseClockAction(body);
  return runWithShiftLock(context, userId, async (transaction, lockedState) => {
    if (lockedState.user.deletedAt) throw new Problem(UNAUTHENTICATED, `user ${userId} is deleted`);

    const { id, shiftId, type, occurredAt } = action;
    const receivedAt = context.clock.now();
    const isNew = await insertClockAction(transaction, {
      id,
      userId,
      shiftId,
      type,
      occurredAt,
      receivedAt,
      requestHash: hashRequestBody(action),
    });
    if (!isNew) {
      assertSameRequest(await findClockAction(transaction, id), { userId }, action);
      return { isNew, shift: await findShift(transaction, { id: shiftId }) };
    }

    assertRecent(action, receivedAt);
    const applyAction = type === 'clock_in' ? applyClockIn : applyClockOut;
    return { isNew, shift: await applyAction(transaction, lockedState, action) };
  });
}
