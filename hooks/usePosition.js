import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePositionStore } from '../stores/positionStore';
import { assessProximity } from '../utils/proximity';
import { useDevice } from './useDevice';
import { usePermission } from './usePermission';

function allowsPosition(permissionStatus) {
  return permissionStatus === 'granted' || permissionStatus === 'approximate';
}

function storePosition(position) {
  usePositionStore.setState({ position });
}

/** Returns the latest position that any screen has received, or null. */
export function useLatestPosition() {
  const { status } = usePermission('geolocation');
  const position = usePositionStore((state) => state.position);
  return allowsPosition(status) ? position : null;
}

/** Follows the device's position while the screen is focused. Returns null when there is none. */
export function usePosition() {
  const { geolocation } = useDevice();
  const { status } = usePermission('geolocation');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !allowsPosition(status)) return undefined;
    return geolocation.watchPosition(storePosition);
  }, [geolocation, isFocused, status]);

  return useLatestPosition();
}

/**
 * Returns a function that asks for permission if needed and takes a fresh position. It resolves to
 * `{ permissionStatus, position }`, where `position` is null if none could be had.
 */
export function useRequestPosition() {
  const { geolocation } = useDevice();
  const { requestPermission } = usePermission('geolocation');

  return async function requestPosition() {
    const permissionStatus = await requestPermission();
    const position = allowsPosition(permissionStatus) ? await geolocation.getPosition() : null;
    if (position) storePosition(position);
    return { permissionStatus, position };
  };
}

/** Returns a function that applies `assessProximity` to a fresh position. */
export function useProximityCheck() {
  const requestPosition = useRequestPosition();
  return async (target, radiusMeters) =>
    assessProximity(await requestPosition(), target, radiusMeters);
}
