// A "local date" is a calendar day with no time or offset, as a YYYY-MM-DD string.
import { format } from 'date-fns/format';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { ORGANIZATION_TIMEZONE } from './region.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a Date or ISO string with a date-fns pattern that has no timezone token. */
export function formatInstant(instant, pattern, timezone = ORGANIZATION_TIMEZONE) {
  // formatInTimeZone would put all of date-fns in the app's bundle.
  return format(toZonedTime(new Date(instant), timezone), pattern);
}

export function getLocalDate(instant, timezone = ORGANIZATION_TIMEZONE) {
  return formatInstant(instant, 'yyyy-MM-dd', timezone);
}

/** Returns the instant at which clocks in `timezone` show `time` (HH:mm) on `localDate`. */
export function getInstant(localDate, time = '00:00', timezone = ORGANIZATION_TIMEZONE) {
  return fromZonedTime(`${localDate}T${time}`, timezone);
}

function getUtcNoon(localDate) {
  return new Date(`${localDate}T12:00:00Z`);
}

export function formatLocalDate(localDate, pattern = 'MMMM d, yyyy') {
  return formatInstant(getUtcNoon(localDate), pattern, 'UTC');
}

export function addDaysToLocalDate(localDate, dayCount) {
  return new Date(getUtcNoon(localDate).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate) {
  return getUtcNoon(localDate).getUTCDay();
}

/** Returns whether `text` is a real calendar day from 1900 to 2999, written as YYYY-MM-DD. */
export function isLocalDate(text) {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && getUtcNoon(text).toJSON()?.slice(0, 10) === text;
}

/** Returns the Sunday on or before `localDate`. */
export function getWeekStart(localDate) {
  return addDaysToLocalDate(localDate, -getWeekday(localDate));
}

/** Returns the YYYY-MM month of a local date. */
export function getLocalMonth(localDate) {
  return localDate.slice(0, 7);
}

export function addMonthsToLocalMonth(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getLocalMonth(new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString());
}
