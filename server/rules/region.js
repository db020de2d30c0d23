/** The state that the organization serves. */
export const SERVICE_STATE = {
  name: 'Maine',
  code: 'ME',
  bounds: { south: 42.95, north: 47.47, west: -71.1, east: -66.88 },
};

/** Days, weeks and months are counted in this timezone. */
export const ORGANIZATION_TIMEZONE = 'America/New_York';

/** Returns whether a point is inside the bounding box of SERVICE_STATE. */
export function isInServiceBounds({ lat, lng }) {
  const { south, north, west, east } = SERVICE_STATE.bounds;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
