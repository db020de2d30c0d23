import { useCallback, useEffect } from 'react';
import { publishShiftSurfaces, syncShiftSurfaces } from '../../services/shiftSurfaces';
import { useSessionStore } from '../../stores/sessionStore';
import { useClockState } from '../timeClock/useClockState';
import { useDevice } from '../useDevice';
import { useSyncTrigger } from '../useSyncTrigger';

const SUMMARY_USER_FIELDS = ['displayName', 'role', 'accountStatus', 'badgeCode'];

function hasSessionChanged(session, previousSession) {
  return (
    session.token !== previousSession.token ||
    SUMMARY_USER_FIELDS.some((field) => session.user?.[field] !== previousSession.user?.[field])
  );
}

/** Keeps the watch, the widgets, the live activity and the shift notification up to date. */
export function useShiftSurfaceSync() {
  const device = useDevice();
  const { data: clockState } = useClockState();
  const syncSurfaces = useCallback(() => syncShiftSurfaces(device), [device]);

  useSyncTrigger(syncSurfaces);

  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (hasSessionChanged(session, previousSession)) syncSurfaces();
      }),
    [syncSurfaces],
  );

  useEffect(() => {
    publishShiftSurfaces(device);
  }, [device, clockState]);
}
