import { isInServiceBounds, SERVICE_STATE } from '@respruce/rules';

const DECIMAL_PAIR_PATTERN = /^\(?([+-]?\d+\.\d+)°?\s*(N)?[\s,;]+([+-]?\d+\.\d+)°?\s*(W)?\)?$/i;

/** Reads "43.677, -70.3712" (Google Maps) or "43.677° N, 70.3712° W" (Apple Maps), else null. */
export function parseCoordinates(text) {
  const match = DECIMAL_PAIR_PATTERN.exec(text.replace(/[−–]/g, '-'));
  if (!match) return null;
  const [, lat, , lng, westSuffix] = match;
  return { lat: Number(lat), lng: westSuffix ? -Math.abs(lng) : Number(lng) };
}

export function formatCoordinates({ lat, lng }) {
  const formatDegrees = (degrees) =>
    degrees.toLocaleString('en-US', { minimumFractionDigits: 4, maximumFractionDigits: 7 });
  return lat == null ? '' : `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

/** Returns why a point cannot be used, in words for staff, or null. */
export function getCoordinatesError({ lat, lng }) {
  if (!isInServiceBounds({ lat, lng })) {
    return `That point is outside ${SERVICE_STATE.name}. Put the latitude first, and keep the minus sign on the longitude.`;
  }
  // Two decimals, which a spreadsheet may round to, can be 700 m off.
  const isRounded = [lat, lng].every((degrees) => Number(degrees.toFixed(2)) === degrees);
  return isRounded ? 'These coordinates are rounded too much. Use four decimals or more.' : null;
}
