import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import {
  confirmPosition,
  discardStalePosition,
  storePosition,
  usePositionStore,
} from '../stores/positionStore';
import { assessProximity } from '../utils/proximity';
import { useDevice } from './useDevice';
import { usePermission } from './usePermission';

function allowsPosition(permissionStatus) {
  return permissionStatus === 'granted' || permissionStatus === 'approximate';
}

function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Returns the latest position that any screen has received, or null. */
export function useLatestPosition() {
  const { status } = usePermission('geolocation');
  const position = usePositionStore((state) => state.position);
  return allowsPosition(status) ? position : null;
}

/** Follows the device's position while the screen is visible. Returns null when there is none. */
export function usePosition() {
  const { geolocation } = useDevice();
  const { status } = usePermission('geolocation');
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive || !allowsPosition(status)) return undefined;
    discardStalePosition();
    const stopWatching = geolocation.watchPosition(storePosition);
    return () => {
      stopWatching();
      // A stationary device reports nothing, so its last position was current until now.
      confirmPosition();
    };
  }, [geolocation, isAppActive, isFocused, status]);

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
