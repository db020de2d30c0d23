import { useCallback, useEffect } from 'react';
import { revokePendingTokens } from '../../services/signOut';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { useDevice } from '../useDevice';
import { useSyncTrigger } from '../useSyncTrigger';
import { useAccountRefresh } from './useAccountRefresh';

function announceExpiredSession(state, previousState) {
  if (previousState.user && state.signOutReason === 'expired') {
    showToast(getErrorMessage({ code: 'unauthenticated' }));
  }
}

/** Keeps the user current, finishes offline sign-outs, and says why when a session ends. */
export function useAccountSync() {
  const { secureStore } = useDevice();
  useAccountRefresh();
  useSyncTrigger(
    useCallback(() => revokePendingTokens(secureStore).catch(console.warn), [secureStore]),
  );
  useEffect(() => useSessionStore.subscribe(announceExpiredSession), []);
}
