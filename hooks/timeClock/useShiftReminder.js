import { addHoursToClockIn } from '@respruce/rules';
import { useEffect } from 'react';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { useDevice } from '../useDevice';
import { usePermission } from '../usePermission';
import { useSessionUser } from '../useSession';
import { useClockState } from './useClockState';

const REMINDER_AFTER_HOURS = 8;
const REMINDER = {
  id: 'shift-reminder',
  title: 'Did you forget to clock out?',
  body: `You've been on shift for ${REMINDER_AFTER_HOURS} hours. If you're done, clock out now.`,
  path: 'volunteer',
};

/** Keeps one local notification scheduled for as long as a shift is open. */
export function useShiftReminder() {
  const { notifications } = useDevice();
  const isPermitted = usePermission('notifications').status === 'granted';
  const isEnabled = useNotificationPreferences().data?.shifts !== false;
  const { data: clockState } = useClockState();
  const isLoading = useSessionUser() !== null && !clockState;
  const clockIn = clockState?.openShift?.clockIn;

  useEffect(() => {
    if (isLoading) return;
    if (!clockIn || !isEnabled) {
      notifications.cancel(REMINDER.id).catch(console.warn);
      return;
    }
    const date = addHoursToClockIn({ clockIn }, REMINDER_AFTER_HOURS);
    if (isPermitted && date > Date.now()) {
      notifications.schedule({ ...REMINDER, date }).catch(console.warn);
    }
  }, [notifications, isLoading, clockIn, isEnabled, isPermitted]);
}
