import { addDaysToLocalDate, getInstant, getLocalDate, getWeekday, MINUTE_MS } from './calendar.js';
import { sortByDistance } from './distance.js';

const CLOSES_SOON_MINUTES = 30;

/** Returns the intervals that start on `localDate`, as sortable "YYYY-MM-DD HH:mm" strings. */
function getIntervalsOfDate(localDate, hours, closedDates) {
  if (closedDates.includes(localDate)) return [];
  const weekday = getWeekday(localDate);
  const nextDate = addDaysToLocalDate(localDate, 1);

  function getEnd({ open, close }) {
    if (close === '24:00') return `${nextDate} 00:00`;
    if (close >= open) return `${localDate} ${close}`;
    return `${nextDate} ${closedDates.includes(nextDate) ? '00:00' : close}`;
  }

  return hours
    .filter((entry) => entry.weekday === weekday && entry.open !== entry.close)
    .map((entry) => ({ start: `${localDate} ${entry.open}`, end: getEnd(entry) }))
    .sort((first, second) => (first.start < second.start ? -1 : 1));
}

function mergeIntervals(sortedIntervals) {
  const mergedIntervals = [];
  for (const interval of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (!previous || interval.start > previous.end) mergedIntervals.push({ ...interval });
    else if (interval.end > previous.end) previous.end = interval.end;
  }
  return mergedIntervals;
}

/**
 * An interval includes its opening and excludes its closing; a closing earlier than its opening
 * is on the next day. `closesAt` is null when closed or open all week; `opensAt` is null when open
 * or when there are no hours.
 *
 * @returns {{ isOpen: boolean, closesSoon: boolean, closesAt: Date | null, opensAt: Date | null }}
 */
export function getOpenStatus({ hours, timezone, closedDates = [] }, now) {
  const today = getLocalDate(now, timezone);
  // Each closed date can postpone the next opening by one week at most.
  const upcomingClosedDateCount = closedDates.filter((date) => date >= today).length;
  const dates = Array.from({ length: 10 + 7 * upcomingClosedDateCount }, (_, index) =>
    addDaysToLocalDate(today, index - 1),
  );
  const searchEnd = addDaysToLocalDate(dates.at(-1), 1);
  const intervals = mergeIntervals(
    dates.flatMap((date) => getIntervalsOfDate(date, hours, closedDates)),
  );
  const toInstant = (localDateTime) => getInstant(...localDateTime.split(' '), timezone);

  const interval = intervals.find(({ end }) => toInstant(end) > now);
  const opensAt = interval ? toInstant(interval.start) : null;
  if (!interval || opensAt > now) {
    return { isOpen: false, closesSoon: false, closesAt: null, opensAt };
  }
  const closesAt = interval.end < searchEnd ? toInstant(interval.end) : null;
  const closesSoon = closesAt !== null && closesAt - now <= CLOSES_SOON_MINUTES * MINUTE_MS;
  return { isOpen: true, closesSoon, closesAt, opensAt: null };
}

export function getDonationStatus({ donationHours, timezone, closedDates }, now) {
  return getOpenStatus({ hours: donationHours, timezone, closedDates }, now);
}

/** Returns the closest location that is open for donations, or the closest one if none is open. */
export function findNearestLocation(locations, position, now) {
  const sortedLocations = sortByDistance(locations, position);
  return (
    sortedLocations.find((location) => getDonationStatus(location, now).isOpen) ??
    sortedLocations[0]
  );
}

/** Converts HH:mm to text such as "9 AM", "4:30 PM" or "midnight". */
export function formatTimeOfDay(time) {
  if (time === '00:00' || time === '24:00') return 'midnight';
  const [hour, minute] = time.split(':');
  const minuteSuffix = minute === '00' ? '' : `:${minute}`;
  return `${Number(hour) % 12 || 12}${minuteSuffix} ${Number(hour) < 12 ? 'AM' : 'PM'}`;
}

/** Returns one text per interval of a weekday, such as "9 AM – 5 PM"; none on a closed day. */
export function formatWeekdayHours(hours, weekday) {
  return hours
    .filter((entry) => entry.weekday === weekday)
    .sort((first, second) => (first.open < second.open ? -1 : 1))
    .map(({ open, close }) =>
      open === '00:00' && close === '24:00'
        ? '24 hours'
        : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`,
    );
}

/** Like `formatWeekdayHours`, for one date. A date in `closedDates` has no intervals. */
export function formatDateHours(hours, closedDates, localDate) {
  return closedDates.includes(localDate) ? [] : formatWeekdayHours(hours, getWeekday(localDate));
}
