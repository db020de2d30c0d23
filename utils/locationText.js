import {
  addDaysToLocalDate,
  DAY_MS,
  formatInstant,
  formatTimeOfDay,
  formatWeekdayHours,
  getLocalDate,
  getWeekday,
} from '@respruce/rules';

function formatSiteTime(instant, timezone) {
  return formatTimeOfDay(formatInstant(instant, 'HH:mm', timezone));
}

function formatOpening(opensAt, timezone, now) {
  const today = getLocalDate(now, timezone);
  const openingDate = getLocalDate(opensAt, timezone);
  const time = formatSiteTime(opensAt, timezone);
  if (openingDate === today) return time;
  const dayPattern = openingDate < addDaysToLocalDate(today, 7) ? 'EEE' : 'MMM d,';
  return `${formatInstant(opensAt, dayPattern, timezone)} ${time}`;
}

/** Returns the StatusPill props for a result of `getOpenStatus`. */
export function describeOpenStatus({ isOpen, closesSoon, opensAt }, timezone, now) {
  if (closesSoon) return { label: 'Open now · Closes soon', tint: 'warning' };
  if (isOpen) return { label: 'Open now', tint: 'green' };
  if (!opensAt) return { label: 'Closed', tint: 'neutral' };
  return { label: `Closed · Opens ${formatOpening(opensAt, timezone, now)}`, tint: 'neutral' };
}

/** Returns text such as "until 5 PM", or null unless the site closes within a day. */
export function describeClosing({ closesAt }, timezone, now) {
  if (!closesAt || closesAt - now >= DAY_MS) return null;
  return `until ${formatSiteTime(closesAt, timezone)}`;
}

export function describeTodaysHours({ donationHours, closedDates, timezone }, status, now) {
  const today = getLocalDate(now, timezone);
  if (closedDates.includes(today)) return 'Closed for the day';
  const intervals = formatWeekdayHours(donationHours, getWeekday(today));
  if (intervals.length > 0) return `Donations ${intervals.join(', ')} today`;
  // Yesterday's hours can run past midnight.
  return status.isOpen
    ? `Donations ${describeClosing(status, timezone, now)}`
    : 'No donation hours today';
}

/** Returns the part of an address after the street, such as "Portland, ME 04101". */
export function getTownLine(address) {
  return address.split(',').slice(-2).join(',').trim();
}
