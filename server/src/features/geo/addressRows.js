import { isInServiceBounds, SERVICE_STATE } from '@respruce/rules';
import { getBaseKey, getNameKey } from './nameKeys.js';
import { parseHouseNumber } from './parseAddress.js';

/** The OpenAddresses columns that the import reads, plus MUNICIPALITY. */
export const ADDRESS_COLUMNS = [
  { key: 'lng', label: 'LON', aliases: ['longitude', 'lng'] },
  { key: 'lat', label: 'LAT', aliases: ['latitude'] },
  { key: 'number', label: 'NUMBER' },
  { key: 'street', label: 'STREET' },
  { key: 'city', label: 'CITY' },
  { key: 'region', label: 'REGION', aliases: ['state'], isOptional: true },
  { key: 'postcode', label: 'POSTCODE', aliases: ['zip', 'zip code'], isOptional: true },
  { key: 'municipality', label: 'MUNICIPALITY', isOptional: true },
];

const REGION_KEYS = ['', SERVICE_STATE.code, SERVICE_STATE.name].map(getNameKey);
const MAX_NAME_LENGTH = 100;

function parseDegrees(label, text) {
  // A coordinate has no thousands, so a comma can only be its decimal mark.
  const degrees = Number(text.normalize('NFKC').replace(',', '.').replace('−', '-'));
  if (text === '' || !(Math.abs(degrees) <= 180)) {
    throw new RangeError(`${label} must be decimal degrees; received "${text}"`);
  }
  return degrees;
}

function parsePostcode(text) {
  if (text === '') return '';
  // Spreadsheets drop the leading zero of a Maine ZIP code.
  const [, digits] = text.match(/^(\d{4,5})(?:-?\d{4}|[.,]0+)?$/) ?? [];
  if (!digits) throw new RangeError(`POSTCODE must be a ZIP code or empty; received "${text}"`);
  return digits.padStart(5, '0');
}

/** Capitalizes each word of a name that is all in one case, as in "MAIN ST". */
function parseName(label, text) {
  if (text.length > MAX_NAME_LENGTH || /\p{Control}/u.test(text)) {
    throw new RangeError(
      `${label} must have no line break or control character, and at most ${MAX_NAME_LENGTH} characters`,
    );
  }
  if (text !== text.toUpperCase() && text !== text.toLowerCase()) return text;
  return text
    .toLowerCase()
    .replace(/\bus\b|(?<![\p{L}\d'’])\p{L}/gu, (match) => match.toUpperCase());
}

function isInServiceState(position, region) {
  return isInServiceBounds(position) && REGION_KEYS.includes(getNameKey(region));
}

/**
 * Converts the cells of one row to `{ point }`, or to `{ skipReason }` for a row that is valid but
 * of no use to the lookup. Throws a RangeError for a malformed value.
 */
export function parseAddressRow(values) {
  const position = { lat: parseDegrees('LAT', values.lat), lng: parseDegrees('LON', values.lng) };
  if (!isInServiceState(position, values.region)) {
    return { skipReason: `outside ${SERVICE_STATE.name}` };
  }

  const houseNumber = parseHouseNumber(values.number)?.houseNumber;
  const name = parseName('STREET', values.street);
  const municipality = parseName('MUNICIPALITY', values.municipality || values.city);
  const city = parseName('CITY', values.city || values.municipality);
  const [streetKey, cityKey, municipalityKey] = [name, city, municipality].map(getNameKey);
  if (!houseNumber || !streetKey || !cityKey) {
    return { skipReason: 'without a house number, street or town' };
  }

  const keys = { streetKey, baseKey: getBaseKey(streetKey), cityKey, municipalityKey };
  const postcode = parsePostcode(values.postcode);
  return { point: { ...position, ...keys, houseNumber, name, city, municipality, postcode } };
}
