// Android's ongoing notification for an open shift.
import { formatInstant } from '@respruce/rules';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

const NOTIFICATION_ID = 'open-shift';
const CHANNEL_ID = 'open-shift';
// A category id must not contain ":" or "-".
const CATEGORY_ID = 'openShift';
const CLOCK_OUT_ACTION_ID = 'clockOut';
const TASK_NAME = 'shift-notification-action';

function buildContent({ credentials, queuedActions }, shift) {
  const syncText = queuedActions.length > 0 ? ' · Waiting to sync' : '';
  return {
    title: `On shift · ${shift.role}`,
    body: `Since ${formatInstant(shift.clockIn, 'h:mm a')}${syncText}`,
    data: { path: 'volunteer', userId: credentials.userId, shift },
    categoryIdentifier: CATEGORY_ID,
    sticky: true,
    autoDismiss: false,
    sound: false,
  };
}

async function isPresented({ title, body, data }) {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.some(
    ({ request: { content } }) =>
      content.data?.shift?.id === data.shift.id && content.title === title && content.body === body,
  );
}

async function presentNotification(content) {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Current shift',
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: CLOCK_OUT_ACTION_ID,
      buttonTitle: 'Clock out',
      options: { opensAppToForeground: false },
    },
  ]);
  await Notifications.registerTaskAsync(TASK_NAME);
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content,
    trigger: { channelId: CHANNEL_ID },
  });
}

export async function updateShiftNotification(session) {
  const shift = session?.snapshot?.summary.openShift;
  if (!shift) {
    await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    return;
  }

  const content = buildContent(session, shift);
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted && !(await isPresented(content))) await presentNotification(content);
}

/**
 * Calls `onClockOut({ userId, shift })` for a tap on Clock out. The task reports taps outside the
 * foreground and the listener reports them while JavaScript runs, so one tap can arrive twice.
 */
export function watchNotificationClockOuts(onClockOut) {
  async function handleResponse(response) {
    if (response?.actionIdentifier !== CLOCK_OUT_ACTION_ID) return;
    // The library parses dataString into data for a listener, but not for a task.
    const { content } = response.notification.request;
    const { userId, shift } = content.data ?? JSON.parse(content.dataString);
    await onClockOut({ userId, shift });
  }

  TaskManager.defineTask(TASK_NAME, ({ data }) => handleResponse(data));
  Notifications.addNotificationResponseReceivedListener(handleResponse);
}
