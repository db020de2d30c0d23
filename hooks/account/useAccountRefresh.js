import { useQuery } from '@tanstack/react-query';
import { refreshSessionUser } from '../../services/account';
import { usePrivateQueryKey, useSessionUser } from '../useSession';

/**
 * Refreshes the session's user on mount, on reconnect and on return to the foreground. The user
 * lives in the session store; the returned query records only when and whether that succeeded.
 */
export function useAccountRefresh() {
  return useQuery({
    queryKey: usePrivateQueryKey('accountRefresh'),
    queryFn: () => refreshSessionUser().then(() => null),
    enabled: useSessionUser() !== null,
    staleTime: 0,
    meta: { persist: true },
  });
}
