// Rules for shift times that a person types: a correction request, or a staff form.
import { addDaysToLocalDate, formatInstant, getInstant, HOUR_MS } from './calendar.js';

export const SHIFT_MAX_HOURS = 24;
export const SHIFT_REASON_MAX_LENGTH = 500;

/** Returns the problem code that refuses these times, or null if they are valid. */
export function getShiftEntryRefusal({ clockIn, clockOut }, now) {
  if (clockOut <= clockIn) return 'shift_ends_before_start';
  if (clockOut - clockIn > SHIFT_MAX_HOURS * HOUR_MS) return 'shift_too_long';
  if (clockOut > now) return 'shift_in_future';
  return null;
}

function resolveInstant(localDate, time, originalInstant) {
  const isUnchanged =
    originalInstant &&
    formatInstant(originalInstant, 'yyyy-MM-dd HH:mm') === `${localDate} ${time}`;
  return isUnchanged ? new Date(originalInstant) : getInstant(localDate, time);
}

/**
 * Converts a local date and two HH:mm times to `{ clockIn, clockOut }`. An `endTime` earlier than
 * `startTime` is on the next day. A time that still matches `original` keeps its exact instant, so
 * an untouched field loses neither its seconds nor its side of a daylight saving change.
 */
export function parseShiftEntry({ date, startTime, endTime }, original = {}) {
  const endDate = endTime < startTime ? addDaysToLocalDate(date, 1) : date;
  return {
    clockIn: resolveInstant(date, startTime, original.clockIn),
    clockOut: resolveInstant(endDate, endTime, original.clockOut),
  };
}

/** The inverse of parseShiftEntry. A missing instant gives an empty field. */
export function formatShiftEntry({ clockIn, clockOut }) {
  const formatField = (instant, pattern) => (instant ? formatInstant(instant, pattern) : '');
  return {
    date: formatField(clockIn ?? clockOut, 'yyyy-MM-dd'),
    startTime: formatField(clockIn, 'HH:mm'),
    endTime: formatField(clockOut, 'HH:mm'),
  };
}

/** Returns text such as "9:00 AM – 3:10 PM", or "since 9:00 AM" for an open shift. */
export function formatShiftTimes({ clockIn, clockOut }) {
  const startText = formatInstant(clockIn, 'h:mm a');
  return clockOut ? `${startText} – ${formatInstant(clockOut, 'h:mm a')}` : `since ${startText}`;
}
