import { syncClockQueue } from '../../services/clockQueue';
import { useSyncTrigger } from '../useSyncTrigger';
import { useShiftReminder } from './useShiftReminder';

// A weak signal or a server error ends without a reconnect event.
const RETRY_INTERVAL_MS = 30_000;

export function useClockSync() {
  useSyncTrigger(syncClockQueue, RETRY_INTERVAL_MS);
  useShiftReminder();
}
