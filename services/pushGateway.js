import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '../stores/sessionStore';
import { listUndeliveredNotifications, markNotificationsDelivered } from './api/notifications';

// Distinguishes the server's notifications from the reminders that the app schedules itself.
const ALERT_ID_PREFIX = 'push:';

/** Returns the server's id for the local notification `alertId`, or null for a reminder. */
export function getServerNotificationId(alertId) {
  return alertId.startsWith(ALERT_ID_PREFIX) ? alertId.slice(ALERT_ID_PREFIX.length) : null;
}

/**
 * Creates a PushGateway that needs no vendor: it fetches the user's new notifications from the
 * server and raises them as local alerts.
 */
export function createPushGateway({ notifications, backgroundTask }) {
  const handlers = new Set();

  async function deliverNotification(notification) {
    const { id, title, body, path } = notification;
    if ((await notifications.getPermission()) === 'granted') {
      await notifications.schedule({ id: ALERT_ID_PREFIX + id, title, body, path });
    }
    handlers.forEach((handler) => handler(notification));
  }

  return {
    deliverNotification,

    /** Resolves to a new device token, also if permission is denied, since that can change. */
    async register() {
      await notifications.requestPermission();
      await backgroundTask.start();
      return randomUUID();
    },

    /** Calls `handler(notification)` for each new one. Returns a function that unsubscribes. */
    onReceive(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    /** If the acknowledgement is lost, the next fetch replaces each alert rather than adding one. */
    async fetchNotifications(pushToken) {
      const { token } = useSessionStore.getState();
      const { items } = await listUndeliveredNotifications(pushToken);
      if (items.length === 0 || useSessionStore.getState().token !== token) return;
      for (const notification of items) await deliverNotification(notification);
      await markNotificationsDelivered(items.map(({ id }) => id));
    },

    async dismissAlerts() {
      for (const { id } of await notifications.listPresented()) {
        if (getServerNotificationId(id)) await notifications.cancel(id);
      }
    },
  };
}
