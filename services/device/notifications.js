import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'updates';

// Without a handler, a notification raised while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // On Android, false also suppresses the banner.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Updates and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toLocalNotification({ identifier, content: { title, body, data } }) {
  const date = data?.date ? new Date(data.date) : undefined;
  return { id: identifier, title, body, path: data?.path, date };
}

/** Local notifications, each `{ id, title, body, path, date? }`. `path` is a deep link. */
export const notifications = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows no prompt until a channel exists.
    await createChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    return status;
  },

  /** Shows a notification at `date`, or now without one. It replaces any with the same `id`. */
  async schedule({ id, title, body, path, date }) {
    await createChannel();
    const timestamp = date ? new Date(date).getTime() : null;
    const dateTrigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timestamp };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reports a date trigger back as a time interval, so `data` keeps the date.
      content: { title, body, sound: true, data: { path, ...(timestamp && { date: timestamp }) } },
      trigger: { channelId: CHANNEL_ID, ...(timestamp && dateTrigger) },
    });
  },

  /** Removes a notification, whether it is pending or already shown. */
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(toLocalNotification);
  },

  async listPresented() {
    const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
    return presentedNotifications.map(({ request }) => toLocalNotification(request));
  },

  /**
   * Calls `listener(notification)` for each tap, starting with the one that launched the app.
   * Returns a function that unsubscribes.
   */
  watchTaps(listener) {
    function handleResponse(response) {
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
      Notifications.clearLastNotificationResponse();
      listener(toLocalNotification(response.notification.request));
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
