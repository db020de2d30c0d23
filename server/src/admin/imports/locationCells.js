import { SERVICE_STATE } from '@respruce/rules';
import { z } from 'zod';
import { DATE_MESSAGE, parseDateListCell } from '../../csv/dateCells.js';
import { getCoordinatesError } from '../forms/coordinates.js';
import { fields } from '../forms/fields.js';
import { FormError, parseFields } from '../forms/submitForm.js';
import { LOCATION_TEXT_SCHEMA } from '../locations/form.js';
import { parseHoursCell } from './hoursCells.js';

const OPTIONAL_COLUMNS = [
  { key: 'town', label: 'Town', aliases: ['City'], example: 'Portland' },
  { key: 'state', label: 'State', example: SERVICE_STATE.code },
  {
    key: 'zip',
    label: 'ZIP',
    aliases: ['ZIP code', 'Postal code', 'Postcode'],
    example: '04101',
    hint: 'A lost leading zero is put back.',
  },
  {
    key: 'lat',
    label: 'Latitude',
    aliases: ['Lat'],
    example: '43.6615',
    hint: 'Without coordinates, we look for the exact address.',
  },
  { key: 'lng', label: 'Longitude', aliases: ['Lng', 'Lon', 'Long'], example: -70.2623 },
  {
    key: 'donationHours',
    label: 'Donation hours',
    aliases: ['Hours'],
    example: 'Mon-Fri 9am-5pm; Sat 10am-2pm',
    hint: 'With AM or PM, or on the 24-hour clock.',
  },
  { key: 'storeHours', label: 'Store hours', example: 'Daily 8am-8pm' },
  { key: 'closedDates', label: 'Closed dates', example: '7/4/2027; 12/25/2027' },
  { key: 'notes', label: 'Notes', example: 'Use the east entrance.', hint: 'Donors see these.' },
  {
    key: 'placeId',
    label: 'Place ID',
    example: 'bayside-hardware',
    hint: 'Links the site to the ratings that you import.',
  },
  {
    key: 'isLive',
    label: 'Live',
    aliases: ['Active'],
    example: 'Yes',
    hint: 'Yes or No. Empty means Yes. A site without coordinates or hours stays hidden.',
  },
];

export const LOCATION_COLUMNS = [
  {
    key: 'name',
    label: 'Name',
    aliases: ['Site', 'Site name', 'Location name'],
    example: 'Bayside Hardware',
  },
  {
    key: 'address',
    label: 'Address',
    aliases: ['Street', 'Street address'],
    example: '48 Tidewater Street',
    hint: 'The street, or the whole address.',
  },
  ...OPTIONAL_COLUMNS.map((column) => ({ ...column, isOptional: true })),
];

const HOURS_SCHEMA = fields.optional(
  fields.parsed(
    parseHoursCell,
    'Write days and times with AM or PM, and name each day once, like Mon-Fri 9am-5pm; Sat 9am-12pm, 1pm-4pm.',
  ),
  [],
);

/** Restores the leading zero that a spreadsheet drops from a ZIP code, as in 4101 or 4101.0. */
function parseZipCell(cell) {
  const match = /^(\d{4,5})(?:[- ]?(\d{4}))?$/.exec(cell.replace(/^'|^="|"$|[.,]0+$/g, ''));
  return match && [match[1].padStart(5, '0'), match[2]].filter(Boolean).join('-');
}

function parseStateCell(cell) {
  const { code, name } = SERVICE_STATE;
  return [code, name.toUpperCase()].includes(cell.replaceAll('.', '').toUpperCase()) ? code : null;
}

// A spreadsheet that separates cells with semicolons writes decimal commas.
function parseDegreesCell(cell) {
  const degrees = Number(
    cell
      .replace(',', '.')
      .replace(/^'?\p{Dash}/u, '-')
      .replace(/°$/, ''),
  );
  return Number.isFinite(degrees) ? degrees : null;
}

function joinAddress({ address, town, zip }) {
  const street = address
    .replace(/,? ?\n ?/g, ', ')
    .replace(/(?<=\b(?:ME|Maine),? )(?=\d{4}(-\d{4})?$)/i, '0');
  const isWholeAddress = /, ?(ME|Maine)\b[\d ,-]*$| \d{5}$/i.test(street);
  if (!street || isWholeAddress || !(town || zip)) return street;
  const stateAndZip = `${SERVICE_STATE.code} ${parseZipCell(zip) ?? ''}`;
  return [street, town, stateAndZip].filter(Boolean).join(', ');
}

function buildCoordinates(lat, lng) {
  if (lat === null && lng === null) return null;
  if (lat === null || lng === null) {
    throw new FormError({ [lat === null ? 'lat' : 'lng']: 'Give both coordinates, or neither.' });
  }
  const message = getCoordinatesError({ lat, lng });
  if (message) throw new FormError({ '': message });
  return { lat, lng };
}

/** Creates a function that converts one row's cells to a location, or throws FormError. */
export function createLocationParser(now) {
  const rowSchema = LOCATION_TEXT_SCHEMA.extend({
    state: fields.optional(
      fields.parsed(parseStateCell, `Sites must be in ${SERVICE_STATE.name}.`),
    ),
    zip: fields.optional(fields.parsed(parseZipCell, 'Write 5 digits, like 04101.')),
    lat: fields.optional(fields.parsed(parseDegreesCell, 'Write a number like 43.6615.')),
    lng: fields.optional(fields.parsed(parseDegreesCell, 'Write a number like -70.2623.')),
    donationHours: HOURS_SCHEMA,
    storeHours: HOURS_SCHEMA,
    closedDates: fields.optional(
      fields.parsed((text) => parseDateListCell(text, now), DATE_MESSAGE),
      [],
    ),
    isLive: fields.optional(z.stringbool('Write Yes or No.'), true),
  });

  return function parseLocation(values) {
    const row = parseFields(rowSchema, { ...values, address: joinAddress(values) });
    const { state, zip, lat, lng, ...location } = row;
    return { ...location, coordinates: buildCoordinates(lat, lng) };
  };
}
