import { syncPendingReceipts } from '../../services/pendingReceipts';
import { useSyncTrigger } from '../useSyncTrigger';

const RETRY_INTERVAL_MS = 60_000;

export function usePendingReceiptSync() {
  useSyncTrigger(syncPendingReceipts, RETRY_INTERVAL_MS);
}
