import { addDaysToLocalDate, formatLocalDate, getLocalDate } from './calendar.js';

export const PICKUP_MAX_PHOTO_COUNT = 6;
export const PHOTO_MAX_SIDE_PIXELS = 1600;
export const PICKUP_MIN_LEAD_DAYS = 2;
export const PICKUP_MAX_LEAD_DAYS = 365;
export const PICKUP_DESCRIPTION_MAX_LENGTH = 1000;
export const PICKUP_PHONE_MAX_LENGTH = 40;
export const ADDRESS_MAX_LENGTH = 200;

export const PICKUP_STATUS_LABELS = {
  submitted: 'Submitted',
  scheduled: 'Scheduled',
  completed: 'Completed',
  declined: 'Declined',
};

export const OPEN_PICKUP_STATUSES = ['submitted', 'scheduled'];

const PHONE_PATTERN = /^(?:\+?1)?([2-9]\d\d)([2-9]\d\d)(\d{4})(?:(?:x|ext|extension)(\d{1,6}))?$/i;
// Numbers copied from a contact card contain typographic dashes and directional formatting marks.
const PHONE_SEPARATOR_PATTERN = /[\s().,/\u2010-\u2015\u202a-\u202e-]/g;

/** Returns the first and last local dates that a donor can choose at the instant `now`. */
export function getPickupDateRange(now) {
  const today = getLocalDate(now);
  return {
    minDate: addDaysToLocalDate(today, PICKUP_MIN_LEAD_DAYS),
    maxDate: addDaysToLocalDate(today, PICKUP_MAX_LEAD_DAYS),
  };
}

export function isValidPickupDate(localDate, now) {
  const { minDate, maxDate } = getPickupDateRange(now);
  return localDate >= minDate && localDate <= maxDate;
}

/** Returns text such as "Sunday, January 10, 2027". */
export function formatPickupDate(localDate) {
  return formatLocalDate(localDate, 'EEEE, MMMM d, yyyy');
}

/** Returns a North American number as "(207) 555-0142 ext. 12", or null if `text` is not one. */
export function normalizeContactPhone(text) {
  const match = text.replace(PHONE_SEPARATOR_PATTERN, '').match(PHONE_PATTERN);
  if (!match) return null;
  const [, areaCode, exchangeCode, lineNumber, extension] = match;
  return `(${areaCode}) ${exchangeCode}-${lineNumber}${extension ? ` ext. ${extension}` : ''}`;
}
