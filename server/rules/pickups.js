import { addDaysToLocalDate, formatLocalDate, getLocalDate } from './calendar.js';

export const PICKUP_MAX_PHOTO_COUNT = 6;
export const PHOTO_MAX_SIDE_PIXELS = 1600;
export const PICKUP_MIN_LEAD_DAYS = 2;
const PICKUP_MAX_LEAD_DAYS = 365;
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
