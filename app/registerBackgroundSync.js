import { syncClockQueue } from '../services/clockQueue';
import { syncEventReminders } from '../services/eventReminders';
import { syncNotifications } from '../services/notificationSync';
import { syncPendingReceipts } from '../services/pendingReceipts';
import { saveQueryCache } from '../services/queryCache';
import { syncShiftSurfaces } from '../services/shiftSurfaces';
import { initializeApp } from './initializeApp';

/** Runs every step, most important first, even if an earlier one fails. */
async function runBackgroundSync(device) {
  await initializeApp(device);
  const steps = [
    syncClockQueue,
    () => syncShiftSurfaces(device),
    syncPendingReceipts,
    () => syncNotifications(device.push),
    () => syncEventReminders(device),
    // The system can suspend the app before the cache's throttled write.
    saveQueryCache,
  ];
  const errors = [];
  for (const runStep of steps) await runStep().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

export function registerBackgroundSync(device) {
  device.backgroundTask.define(() => runBackgroundSync(device));
}
