const EARTH_RADIUS_METERS = 6_371_008.8;
export const METERS_PER_MILE = 1609.344;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two `{ lat, lng }` points. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns a copy of `points`, closest to `origin` first. */
export function sortByDistance(points, origin) {
  return [...points].sort(
    (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
}

/** Returns text such as "< 0.1 mi", "1.2 mi" or "148 mi". */
export function formatDistance(distanceMeters) {
  const miles = distanceMeters / METERS_PER_MILE;
  if (miles < 0.1) return '< 0.1 mi';
  return `${miles.toFixed(miles < 9.95 ? 1 : 0)} mi`;
}
