import { usePushStore } from '../stores/pushStore';
import { useSessionStore } from '../stores/sessionStore';
import { updateNotificationPreferences } from './api/notifications';

/**
 * Makes this device the one that raises the signed-in user's alerts. It calls `push.register`, and
 * so asks for permission, once per sign-in.
 */
export async function registerDevice(push) {
  const { token } = useSessionStore.getState();
  if (!token) return;
  const pushToken = usePushStore.getState().pushToken ?? (await push.register());
  // The session can end while the permission prompt is open.
  if (useSessionStore.getState().token !== token) return;
  await usePushStore.setState({ pushToken });
  await updateNotificationPreferences({ pushToken });
}

/** Raises the signed-in user's new alerts, and removes those of an account that has signed out. */
export async function syncNotifications(push) {
  const { pushToken } = usePushStore.getState();
  try {
    if (pushToken) await push.fetchNotifications(pushToken);
  } finally {
    if (!useSessionStore.getState().user) await push.dismissAlerts();
  }
}
