import { HOUR_MS, MINUTE_MS, getLocalDate } from './calendar.js';

export const CLOCK_IN_RADIUS_METERS = 200;
export const LUNCH_MINUTES = 30;
export const LUNCH_THRESHOLD_MINUTES = 6 * 60;
export const AUTO_CLOSE_AFTER_HOURS = 14;
export const AUTO_CLOSE_CAP_HOURS = 8;
export const CLOCK_ACTION_MAX_AGE_HOURS = 24;
export const CLOCK_ACTION_MAX_SKEW_MINUTES = 5;

const OPEN_SHIFT_MINUTES = { grossMinutes: 0, lunchMinutes: 0, netMinutes: 0 };

export function calculateShiftMinutes(clockIn, clockOut) {
  const grossMinutes = Math.floor((clockOut - clockIn) / MINUTE_MS);
  const lunchMinutes = grossMinutes >= LUNCH_THRESHOLD_MINUTES ? LUNCH_MINUTES : 0;
  return { grossMinutes, lunchMinutes, netMinutes: grossMinutes - lunchMinutes };
}

/** Returns both instants and every shift field derived from them. `clockOut` is null while open. */
export function buildShiftTimes(clockIn, clockOut) {
  return {
    clockIn,
    clockOut,
    localDate: getLocalDate(clockIn),
    ...(clockOut
      ? calculateShiftMinutes(new Date(clockIn), new Date(clockOut))
      : OPEN_SHIFT_MINUTES),
  };
}

/** Returns the instant `hourCount` hours after the shift's clock-in. */
export function addHoursToClockIn(shift, hourCount) {
  return new Date(new Date(shift.clockIn).getTime() + hourCount * HOUR_MS);
}

export function getAutoCloseTime(shift) {
  return addHoursToClockIn(shift, AUTO_CLOSE_AFTER_HOURS);
}

export function isShiftOverdue(shift, now) {
  return shift.status === 'open' && now >= getAutoCloseTime(shift);
}

/** Returns the problem code that refuses a clock-out at `occurredAt`, or null if it ends `shift`. */
export function getClockOutRefusal(shift, occurredAt) {
  if (shift.status !== 'open' && !shift.needsReview) return 'shift_already_closed';
  if (occurredAt < new Date(shift.clockIn)) return 'shift_ends_before_start';
  if (occurredAt >= getAutoCloseTime(shift)) return 'shift_auto_closed';
  return null;
}

/** Returns whether two shifts share any time. An open shift has no end. */
export function doShiftsOverlap(first, second) {
  const getStartMs = ({ clockIn }) => new Date(clockIn).getTime();
  const getEndMs = ({ clockOut }) => (clockOut ? new Date(clockOut).getTime() : Infinity);
  return (
    Math.max(getStartMs(first), getStartMs(second)) < Math.min(getEndMs(first), getEndMs(second))
  );
}

/** Returns text such as "45 min", "1 h" or "5 h 40 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
