import { useEffect } from 'react';
import { useDevice } from './useDevice';
import { useSessionUser } from './useSession';

/** Deletes the last shared PDF, which holds personal data, at launch and when the account changes. */
export function useSharedFileCleanup() {
  const { sharing } = useDevice();
  const userId = useSessionUser()?.id;

  useEffect(() => {
    sharing.deleteSharedFiles().catch(console.warn);
  }, [sharing, userId]);
}
