import { useMutation } from '@tanstack/react-query';
import { addEventReminder, removeEventReminder } from '../../services/eventReminders';
import { useEventReminderStore } from '../../stores/eventReminderStore';
import { showToast } from '../../stores/toastStore';
import { useDevice } from '../useDevice';
import { usePermission } from '../usePermission';

/** `isBlocked` means that the user asked for this reminder but notifications are denied. */
export function useEventReminder({ distanceMeters, ...event }) {
  const device = useDevice();
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const isStored = useEventReminderStore((state) => state.events.some(({ id }) => id === event.id));
  const isOn = isStored && status === 'granted';

  const toggle = useMutation({
    async mutationFn() {
      device.haptics.playSelection();
      if (isOn) await removeEventReminder(device, event);
      else if ((await requestPermission()) === 'granted') await addEventReminder(device, event);
    },
    onError: () => showToast("We couldn't change that reminder. Try again."),
  });

  const isBlocked = status === 'denied' && (isStored || toggle.isSuccess);
  return { isOn, isBlocked, toggleReminder: toggle.mutate, openSettings };
}
