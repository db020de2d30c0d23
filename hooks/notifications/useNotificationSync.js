import { MINUTE_MS } from '@respruce/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { registerDevice, syncNotifications } from '../../services/notificationSync';
import { getServerNotificationId } from '../../services/pushGateway';
import { useDevice } from '../useDevice';
import { useSyncTrigger } from '../useSyncTrigger';
import { useOpenNotification } from './useOpenNotification';

const POLL_INTERVAL_MS = MINUTE_MS;

/** Registers the device, fetches notifications while the app is open, and opens tapped ones. */
export function useNotificationSync() {
  const { backgroundTask, notifications, push } = useDevice();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  // A failed sync is repeated at the next trigger.
  const { mutate: startSync } = useMutation({
    // Closing the permission prompt is itself a trigger, so syncs run one at a time.
    scope: { id: 'notificationSync' },
    async mutationFn() {
      await registerDevice(push);
      await syncNotifications(push);
    },
  });

  // A notification means that server data has changed, including the data that it links to.
  useEffect(
    () => push.onReceive(() => queryClient.invalidateQueries({}, { cancelRefetch: false })),
    [push, queryClient],
  );

  useSyncTrigger(startSync, POLL_INTERVAL_MS);

  // A guest never registers, but needs the task for receipts that wait to be sent.
  useEffect(() => {
    backgroundTask.start();
  }, [backgroundTask]);

  useEffect(
    () =>
      notifications.watchTaps(({ id, path }) => {
        if (path) openNotification(path, getServerNotificationId(id));
      }),
    [notifications, openNotification],
  );
}
