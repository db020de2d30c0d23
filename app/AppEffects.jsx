import { useAccountSync } from '../hooks/account/useAccountSync';
import { useEventReminderSync } from '../hooks/events/useEventReminderSync';
import { useNotificationSync } from '../hooks/notifications/useNotificationSync';
import { usePickupPhotoCleanup } from '../hooks/pickups/usePickupPhotoCleanup';
import { usePendingReceiptSync } from '../hooks/receipts/usePendingReceiptSync';
import { useShiftSurfaceSync } from '../hooks/shiftSurfaces/useShiftSurfaceSync';
import { useClockSync } from '../hooks/timeClock/useClockSync';
import { useSharedFileCleanup } from '../hooks/useSharedFileCleanup';

/** Runs the effects that must not depend on which screen is open. */
export default function AppEffects() {
  useAccountSync();
  useClockSync();
  useEventReminderSync();
  useNotificationSync();
  usePendingReceiptSync();
  usePickupPhotoCleanup();
  useSharedFileCleanup();
  useShiftSurfaceSync();
  return null;
}
