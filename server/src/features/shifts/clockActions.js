import {
  buildShiftTimes,
  CLOCK_ACTION_MAX_AGE_HOURS,
  CLOCK_ACTION_MAX_SKEW_MINUTES,
  CLOCK_IN_RADIUS_METERS,
  getClockOutRefusal,
  getDistanceMeters,
  HOUR_MS,
  isShiftOverdue,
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
import { findUser } from '../accounts/queries.js';
import { getOrganization, getWarehouse } from '../organization/queries.js';
import { findClockAction, insertClockIn, insertClockOut } from './clockActionQueries.js';
import {
  ACTION_IN_FUTURE,
  ACTION_TOO_OLD,
  ALREADY_CLOCKED_IN,
  getRuleProblemType,
  SHIFT_OVERLAP,
  TOO_FAR_FROM_WAREHOUSE,
  WAREHOUSE_NOT_SET,
} from './problems.js';
import { findShift } from './queries.js';
import { autoCloseOverdueShift } from './service.js';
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

async function assertNotClockedIn(context, userId) {
  const openShift = await findShift(context, { userId, status: 'open' });
  if (!openShift) return;
  if (!isShiftOverdue(openShift, context.clock.now())) {
    throw new Problem(ALREADY_CLOCKED_IN, `shift ${openShift.id} is open`);
  }
  await autoCloseOverdueShift(context, userId);
}

async function applyClockIn(context, action) {
  const organization = await getOrganization(context);
  assertAtWarehouse(action, getWarehouse(organization));
  assertKnownRole(action.role, organization.shiftRoles);
  await assertNotClockedIn(context, action.userId);

  try {
    const shift = await insertClockIn(context, action, buildShiftTimes(action.occurredAt, null));
    if (shift) return shift;
  } catch (error) {
    // The overlapping shift may be one that a concurrent clock-in has just opened.
    if (error.code === SHIFT_OVERLAP.code) await assertNotClockedIn(context, action.userId);
    throw error;
  }
  throw new Problem(ACCOUNT_CLOSED);
}

async function applyClockOut(context, action) {
  const { shiftId, userId, occurredAt } = action;
  const shift = requireRecord(
    await findShift(context, { id: shiftId, userId }),
    `shift ${shiftId}`,
  );
  const refusalCode = getClockOutRefusal(shift, occurredAt);
  if (refusalCode) {
    throw new Problem(
      getRuleProblemType(refusalCode),
      `shift ${shiftId} with status ${shift.status} cannot end at ${occurredAt.toISOString()}`,
    );
  }

  const shiftTimes = buildShiftTimes(shift.clockIn, occurredAt);
  const closedShift = await insertClockOut(context, action, shiftTimes, shift.revision);
  if (closedShift) return closedShift;
  if (!(await findUser(context, userId)))
    throw new Problem(UNAUTHENTICATED, `user ${userId} is deleted`);
  // The shift changed after it was read, so the rules apply again to its new state.
  return applyClockOut(context, action);
}

/**
 * Applies a clock-in or clock-out once. A repeat succeeds at any age, changes nothing, and returns
 * the shift in its current state. A refusal records nothing, so a clock-out that arrives before its
 * clock-in can be sent again.
 */
export async function submitClockAction(context, userId, body) {
  const request = parseClockAction(body);
  const action = {
    ...request,
    userId,
    receivedAt: context.clock.now(),
    requestHash: hashRequestBody(request),
  };
  const applyAction = action.type === 'clock_in' ? applyClockIn : applyClockOut;
  try {
    assertRecent(action, action.receivedAt);
    return { isNew: true, shift: await applyAction(context, action) };
  } catch (error) {
    // A repeat always arrives here: a rule refuses it, or else the action's primary key does.
    const storedAction = await findClockAction(context, action.id);
    if (!storedAction) throw error;
    assertSameRequest(storedAction, { userId }, request);
    return { isNew: false, shift: await findShift(context, { id: action.shiftId }) };
  }
}
