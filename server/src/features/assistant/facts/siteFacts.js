import {
  addDaysToLocalDate,
  findNearestLocation,
  formatCount,
  formatDateHours,
  formatDistance,
  formatInstant,
  formatLocalDate,
  formatTimeOfDay,
  getDistanceMeters,
  getDonationStatus,
  getLocalDate,
  METERS_PER_MILE,
  sortByDistance,
} from '@respruce/rules';
import { formatList, joinSentences } from './sentences.js';

const CLOSURE_HORIZON_DAYS = 365;
// A town's center and a rounded position are too coarse for a shorter distance to be meaningful.
const MIN_STATED_DISTANCE_METERS = 5 * METERS_PER_MILE;
const OTHER_AREA_SENTENCE =
  'Our sites are all in Maine, and I can look them up by town or ZIP code.';

function formatDay(localDate, { timezone }, now) {
  const today = getLocalDate(now, timezone);
  if (localDate === today) return 'today';
  if (localDate === addDaysToLocalDate(today, 1)) return 'tomorrow';
  return `on ${formatLocalDate(localDate, 'EEEE, MMMM d')}`;
}

function formatMoment(instant, site, now) {
  const time = formatTimeOfDay(formatInstant(instant, 'HH:mm', site.timezone));
  // Midnight is named after the day that it ends.
  return `${time} ${formatDay(getLocalDate(instant - 1, site.timezone), site, now)}`;
}

function describeCurrentStatus(site, now) {
  const { isOpen, closesAt, opensAt } = getDonationStatus(site, now);
  if (isOpen) {
    return closesAt
      ? `is open for donations until ${formatMoment(closesAt, site, now)}`
      : 'is open 24 hours';
  }
  return opensAt
    ? `is closed now and opens at ${formatMoment(opensAt, site, now)}`
    : 'lists no donation hours';
}

function listDateHours({ donationHours, closedDates }, localDate) {
  return formatDateHours(donationHours, closedDates, localDate);
}

/** Returns whether a donor can still get there on `localDate`; hours that are over do not count. */
function isAvailableOn(site, localDate, now) {
  if (localDate !== getLocalDate(now, site.timezone))
    return listDateHours(site, localDate).length > 0;
  const { isOpen, opensAt } = getDonationStatus(site, now);
  return isOpen || (opensAt !== null && getLocalDate(opensAt, site.timezone) === localDate);
}

function describeDate(site, localDate, now) {
  const hours = listDateHours(site, localDate);
  const day = formatDay(localDate, site, now);
  const hasHours = hours.length > 0;
  if (hasHours !== isAvailableOn(site, localDate, now)) return describeCurrentStatus(site, now);
  return hasHours ? `takes donations ${formatList(hours)} ${day}` : `is closed ${day}`;
}

function describeAvailability(site, { dates, now }) {
  if (dates.length === 0) return describeCurrentStatus(site, now);
  return dates.map((date) => describeDate(site, date, now)).join(', and ');
}

function findAvailableSite(origin, { locations, dates, now }) {
  if (dates.length === 0) return findNearestLocation(locations, origin, now);
  return sortByDistance(locations, origin).find((site) =>
    dates.some((date) => isAvailableOn(site, date, now)),
  );
}

function formatAddress({ address }) {
  return address.replace(/,? ME \d{5}$/, '');
}

function formatSite(site, origin) {
  const distanceMeters = getDistanceMeters(origin, site);
  const distance =
    distanceMeters < MIN_STATED_DISTANCE_METERS
      ? ''
      : `, about ${formatDistance(distanceMeters)} ${origin.name ? 'from there' : 'away'}`;
  return `${site.name}, at ${formatAddress(site)}${distance}`;
}

function describeAllSites({ locations, dates, now }) {
  const countSites = (predicate) => locations.filter(predicate).length;
  const openCounts =
    dates.length === 0
      ? [`${countSites((site) => getDonationStatus(site, now).isOpen)} open right now`]
      : dates.map(
          (date) =>
            `${countSites((site) => isAvailableOn(site, date, now))} open ${formatDay(date, locations[0], now)}`,
        );
  return `We have ${formatCount(locations.length, 'drop-off site')} in Maine, with ${formatList(openCounts)}. Ask again with a Maine town or ZIP code, and I'll give you the closest one and its hours.`;
}

/** Describes the named or closest site and, if that one is closed, the closest open one. */
export function describeSites(inquiry) {
  const { locations, site: namedSite, locality, namesOtherArea, origin } = inquiry;
  if (locations.length === 0) return { text: 'No drop-off sites are listed right now.' };
  if (!origin) return { text: describeAllSites(inquiry) };

  const site = namedSite ?? sortByDistance(locations, origin)[0];
  const introduction = namedSite
    ? `${site.name} is at ${formatAddress(site)}.`
    : `The closest site to ${locality?.name ?? 'you'} is ${formatSite(site, origin)}.`;
  const sentences = [introduction, `It ${describeAvailability(site, inquiry)}.`];
  if (namesOtherArea && !namedSite && !locality) sentences.unshift(OTHER_AREA_SENTENCE);

  const availableSite = findAvailableSite(origin, inquiry) ?? site;
  if (availableSite === site) {
    return { text: joinSentences([...sentences, site.notes]), locationIds: [site.id] };
  }
  const alternative = joinSentences([
    `The closest open site is ${formatSite(availableSite, origin)}.`,
    `It ${describeAvailability(availableSite, inquiry)}.`,
    availableSite.notes,
  ]);
  return {
    text: `${joinSentences(sentences)}\n${alternative}`,
    locationIds: [site.id, availableSite.id],
  };
}

function listClosedWeekdayNames({ donationHours }, today) {
  return Array.from({ length: 7 }, (_, dayCount) => addDaysToLocalDate(today, dayCount))
    .filter((date) => formatDateHours(donationHours, [], date).length === 0)
    .map((date) => formatLocalDate(date, 'EEEE'));
}

/** Names the weekly closed days too, since a holiday such as Easter can fall on one. */
export function describeClosures({ locations, origin, now }) {
  if (!origin || locations.length === 0) {
    return { text: "Ask again with a Maine town or ZIP code, and I'll check the closest one." };
  }
  const [site] = sortByDistance(locations, origin);
  const today = getLocalDate(now, site.timezone);
  const closedDates = site.closedDates
    .filter((date) => date >= today && date < addDaysToLocalDate(today, CLOSURE_HORIZON_DAYS))
    .sort()
    .map((date) => formatLocalDate(date, 'MMMM d'));
  const closedWeekdayNames = listClosedWeekdayNames(site, today);
  const text = joinSentences([
    closedDates.length > 0
      ? `${site.name} will be closed on ${formatList(closedDates)}.`
      : `${site.name} has no holiday closings listed.`,
    closedWeekdayNames.length > 0 && `It is closed every ${formatList(closedWeekdayNames)}.`,
  ]);
  return { text, locationIds: [site.id] };
}
