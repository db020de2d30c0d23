import * as Location from 'expo-location';
import { geolocation } from '../../services/device/geolocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function buildLocationObject(ageMs = 0) {
  return {
    coords: { latitude: 43.6, longitude: -70.3, accuracy: 8 },
    timestamp: Date.now() - ageMs,
  };
}

describe('geolocation.getPermission', () => {
  it.each([
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  ])('maps %j to %s', async (response, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await geolocation.getPermission()).toBe(expected);
  });
});

describe('geolocation.getPosition', () => {
  it('returns the coordinates with their accuracy', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocationObject());

    expect(await geolocation.getPosition()).toEqual({ lat: 43.6, lng: -70.3, accuracyMeters: 8 });
  });

  it.each([
    ['the request hangs', () => new Promise(() => {})],
    [
      'location services are off',
      () => Promise.reject(new Error('Location services are disabled')),
    ],
    ['the position is 5 minutes old', async () => buildLocationObject(300_000)],
  ])('returns null when %s', async (_description, getCurrentPosition) => {
    Location.getCurrentPositionAsync.mockImplementation(getCurrentPosition);

    expect(await geolocation.getPosition({ timeoutMs: 10 })).toBeNull();
  });
});

describe('geolocation.watchPosition', () => {
  it('removes a subscription that arrives after watching has stopped', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    const stopWatching = geolocation.watchPosition(jest.fn());
    stopWatching();
    await new Promise(setImmediate);

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
