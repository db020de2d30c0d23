import { getDistanceMeters } from '@respruce/rules';

const MAX_ACCURACY_METERS = 100;

/**
 * Decides whether the device is within `radiusMeters` of `target`.
 *
 * @returns {{
 *   outcome: 'within' | 'too_far' | 'weak_signal' | 'unavailable' | 'approximate' | 'denied' | 'undetermined',
 *   position?: { lat: number, lng: number, accuracyMeters: number },
 *   distanceMeters?: number,
 * }}
 */
export function assessProximity({ permissionStatus, position }, target, radiusMeters) {
  if (permissionStatus !== 'granted') return { outcome: permissionStatus };
  if (!position) return { outcome: 'unavailable' };

  const distanceMeters = getDistanceMeters(position, target);
  const couldBeWithin = distanceMeters - position.accuracyMeters <= radiusMeters;
  if (couldBeWithin && position.accuracyMeters > MAX_ACCURACY_METERS) {
    return { outcome: 'weak_signal', position, distanceMeters };
  }
  return {
    outcome: distanceMeters <= radiusMeters ? 'within' : 'too_far',
    position,
    distanceMeters,
  };
}
