import {
  addHoursToClockIn,
  AUTO_CLOSE_CAP_HOURS,
  buildShiftTimes,
  doShiftsOverlap,
  getClockOutRefusal,
  isShiftOverdue,
} from '@respruce/rules';

function endShift(shift, status, clockOut) {
  return {
    ...shift,
    ...buildShiftTimes(shift.clockIn, clockOut.toISOString()),
    status,
    needsReview: status === 'auto_closed',
  };
}

function applyAutoClose(shift, now) {
  if (!isShiftOverdue(shift, now)) return shift;
  return endShift(shift, 'auto_closed', addHoursToClockIn(shift, AUTO_CLOSE_CAP_HOURS));
}

function applyClockIn(shifts, { shiftId, role, occurredAt }, now) {
  const newShift = {
    id: shiftId,
    role,
    status: 'open',
    needsReview: false,
    ...buildShiftTimes(occurredAt, null),
  };
  const hasConflict = shifts.some(
    (shift) => shift.id === shiftId || doShiftsOverlap(shift, newShift),
  );
  return hasConflict ? shifts : [applyAutoClose(newShift, now), ...shifts];
}

function applyClockOut(shifts, action) {
  const occurredAt = new Date(action.occurredAt);
  return shifts.map((shift) =>
    shift.id === action.shiftId && !getClockOutRefusal(shift, occurredAt)
      ? endShift(shift, 'closed', occurredAt)
      : shift,
  );
}

/**
 * Returns `serverShifts` as they will be once the server has `pendingActions`. An action that the
 * server has already applied, or that conflicts with a shift, changes nothing.
 */
export function projectShifts(serverShifts, pendingActions, now) {
  let shifts = serverShifts.map((shift) => applyAutoClose(shift, now));
  for (const action of pendingActions) {
    shifts =
      action.type === 'clock_in'
        ? applyClockIn(shifts, action, now)
        : applyClockOut(shifts, action);
  }
  return shifts.map((shift) => ({
    ...shift,
    isPending: pendingActions.some((action) => action.shiftId === shift.id),
  }));
}
