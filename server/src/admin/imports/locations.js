import { formatLocalDate, formatWeekdayHours } from '@respruce/rules';
import { getNameKey } from '../../features/geo/nameKeys.js';
import { joinTokens, parseAddress } from '../../features/geo/parseAddress.js';
import { getOrganization } from '../../features/organization/queries.js';
import { formatCoordinates } from '../forms/coordinates.js';
import { findExactCoordinates } from '../forms/resolveCoordinates.js';
import { getActivationErrors } from '../locations/getActivationErrors.js';
import { saveLocation } from '../locations/queries.js';
import { WEEKDAY_NAMES } from '../locations/weeklyHours.js';
import { createDuplicateDetector } from './createDuplicateDetector.js';
import { createLocationParser, LOCATION_COLUMNS } from './locationCells.js';

/** Identifies a site whatever its case, abbreviations, state and ZIP code. */
function getLocationKey({ name, address }) {
  const { houseNumber, tokens } = parseAddress(address);
  return JSON.stringify([name.toLowerCase(), houseNumber, getNameKey(joinTokens(tokens))]);
}

/** Returns one line for each distinct schedule, such as "Mon, Tue: 9 AM – 5 PM". */
function formatWeeklyHours(hours) {
  const daysByTimes = new Map();
  for (const [weekday, name] of WEEKDAY_NAMES.entries()) {
    const times = formatWeekdayHours(hours, weekday).join(', ');
    if (times) daysByTimes.set(times, [...(daysByTimes.get(times) ?? []), name.slice(0, 3)]);
  }
  return [...daysByTimes].map(([times, days]) => `${days.join(', ')}: ${times}`);
}

function buildCells({ name, address, coordinates, donationHours, storeHours, closedDates }) {
  const hoursLines = [
    ...formatWeeklyHours(donationHours),
    ...formatWeeklyHours(storeHours).map((line) => `Store ${line}`),
    ...closedDates.map((date) => `Closed ${formatLocalDate(date, 'MMM d, yyyy')}`),
  ];
  return [name, `${address}\n${formatCoordinates(coordinates ?? {})}`, hoursLines.join('\n')];
}

async function createRowPlanner(context) {
  const organization = await getOrganization(context);
  const storedLocations = await context.database('locations').select('name', 'address');
  const storedKeys = new Set(storedLocations.map(getLocationKey));
  const parseLocation = createLocationParser(context.clock.now());
  const detectDuplicate = createDuplicateDetector('name and address');

  return async function planRow(values, rowNumber) {
    const { isLive, ...location } = parseLocation(values);
    const key = getLocationKey(location);
    const skipReason = storedKeys.has(key)
      ? 'Already in Locations'
      : detectDuplicate(key, rowNumber, { ...location, isLive });
    if (skipReason) return { status: 'skipped', cells: buildCells(location), note: skipReason };

    location.coordinates ??= await findExactCoordinates(context, location.address);
    const activationErrors = Object.values(getActivationErrors(location, organization));
    const active = isLive && activationErrors.length === 0;
    return {
      status: 'new',
      cells: buildCells(location),
      record: { ...location, active },
      note: active ? 'Goes live' : ['Stays hidden.', ...activationErrors].join(' '),
    };
  };
}

export const locationImporter = {
  key: 'locations',
  label: 'Locations',
  description: 'Drop-off sites with their hours',
  icon: 'map-marker-outline',
  nouns: ['site', 'sites'],
  format: 'CSV',
  columns: LOCATION_COLUMNS,
  previewHeaders: ['Site', 'Address', 'Hours'],
  previewHint: 'Closed dates are read month first: 3/4/2027 is March 4.',
  listPath: '/admin/locations',
  createRowPlanner,
  async saveRecords(transaction, locations) {
    for (const location of locations) await saveLocation(transaction, location);
  },
};
