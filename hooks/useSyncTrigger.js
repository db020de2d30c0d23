import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSessionUser } from './useSession';

/**
 * Calls `sync` on mount, when the account changes, on reconnect, on return to the foreground, and
 * every `intervalMs` if that is given. `sync` must be a stable function.
 */
export function useSyncTrigger(sync, intervalMs) {
  const userId = useSessionUser()?.id;

  useEffect(() => {
    sync();
    const timer = intervalMs ? setInterval(() => sync(), intervalMs) : undefined;
    const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && sync());
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && sync());
    return () => {
      clearInterval(timer);
      unsubscribeFocus();
      unsubscribeOnline();
    };
  }, [sync, intervalMs, userId]);
}
