import { createFakePermission } from './fakePermission';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;

export const WAREHOUSE_POSITION = { lat: 43.677, lng: -70.3712, accuracyMeters: 10 };

/** Returns a position `distanceMeters` north of `origin`. */
export function buildPosition(origin, distanceMeters, accuracyMeters = 10) {
  return {
    lat: origin.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE,
    lng: origin.lng,
    accuracyMeters,
  };
}

export function createFakeGeolocation(deviceState) {
  return {
    ...createFakePermission(deviceState, 'locationPermission'),
    getPosition: async () => deviceState.getState().position,
    watchPosition(listener) {
      listener(deviceState.getState().position);
      return deviceState.subscribe(({ position }) => listener(position));
    },
  };
}
