import * as Location from 'expo-location';
import { toPermissionStatus } from './permissionStatus';

const LOCATION_TIMEOUT_MS = 12_000;
const MAX_POSITION_AGE_MS = 60_000;
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 25,
  timeInterval: 5000,
  mayShowUserSettingsDialog: false,
};

function isApproximate({ status, ios, android }) {
  return status === 'granted' && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse');
}

function toPosition({ coords }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? Infinity,
  };
}

export const geolocation = {
  async getPermission() {
    const response = await Location.getForegroundPermissionsAsync();
    return isApproximate(response) ? 'approximate' : toPermissionStatus(response);
  },

  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    return isApproximate(response) ? 'approximate' : response.status;
  },

  /** Resolves to a fresh `{ lat, lng, accuracyMeters }`, or to null if none arrives in time. */
  async getPosition({ timeoutMs = LOCATION_TIMEOUT_MS } = {}) {
    // getCurrentPositionAsync has no timeout option, and rejects when location services are off.
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), timeoutMs);
    });
    const location = await Promise.race([request.catch(() => null), timeout]);
    clearTimeout(timer);
    const isFresh = location !== null && Date.now() - location.timestamp <= MAX_POSITION_AGE_MS;
    return isFresh ? toPosition(location) : null;
  },

  /** Calls `listener(position)` as the device moves. Returns a function that stops watching. */
  watchPosition(listener) {
    const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toPosition(location)),
    ).catch(() => null);
    return () => {
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
