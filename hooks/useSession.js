import { getPrivateQueryKey } from '../services/queryCache';
import { useSessionStore } from '../stores/sessionStore';

/** Returns the signed-in user, or null for a guest. */
export function useSessionUser() {
  return useSessionStore((state) => state.user);
}

/** Returns false for a guest and for a closed account. */
export function useIsAccountActive() {
  return useSessionUser()?.accountStatus === 'active';
}

export function useIsActiveStaff() {
  const isAccountActive = useIsAccountActive();
  return useSessionUser()?.role === 'staff' && isAccountActive;
}

/** Returns a query key scoped to the current account. Sign-out removes every such query. */
export function usePrivateQueryKey(...keyParts) {
  return getPrivateQueryKey(useSessionUser()?.id, ...keyParts);
}
