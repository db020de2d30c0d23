const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;

/** Returns the point `distanceMeters` north of `origin`. */
export function offsetPosition(origin, distanceMeters) {
  return { lat: origin.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng: origin.lng };
}
