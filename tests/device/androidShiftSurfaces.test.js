import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import nativeExtensions from '../../config/nativeExtensions';
import { androidShiftSurfaces } from '../../services/device/androidShiftSurfaces';
import { renderHoursWidget } from '../../widgets/renderHoursWidget';
import { buildSession, OPEN_SHIFT } from '../shiftSurfaces/buildSession';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const ON_SHIFT_SESSION = buildSession({ summary: { openShift: OPEN_SHIFT } });
const WIDGET_SIZE = { width: 170, height: 180 };
const handlers = { onRefresh: jest.fn(), onClockOut: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  androidShiftSurfaces.registerHandlers(handlers);
});

async function presentNotification(session = ON_SHIFT_SESSION) {
  await androidShiftSurfaces.saveSession(session);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [categoryId, [button]] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  return { request, categoryId, button };
}

describe('the widget', () => {
  it('is updated under the name that the config plugin declares', async () => {
    const [, { widgets }] = nativeExtensions.plugins.find(
      ([name]) => name === 'react-native-android-widget',
    );

    await androidShiftSurfaces.saveSession(buildSession());

    expect(requestWidgetUpdate.mock.lastCall[0].widgetName).toBe(widgets[0].name);
  });

  it('is drawn for a guest after sign-out', async () => {
    await androidShiftSurfaces.clearSession();

    const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;
    expect(renderWidget(WIDGET_SIZE).light.props).toEqual(
      renderHoursWidget(null, WIDGET_SIZE).light.props,
    );
  });

  it.each([
    ['WIDGET_ADDED', 1],
    ['WIDGET_UPDATE', 1],
    ['WIDGET_RESIZED', 1],
    ['WIDGET_DELETED', 0],
  ])('on %s requests %i refreshes', async (widgetAction, expectedCount) => {
    const [runWidgetTask] = registerWidgetTaskHandler.mock.lastCall;

    await runWidgetTask({ widgetAction });

    expect(handlers.onRefresh).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the shift notification', () => {
  it('is ongoing, and shows the role and the start time', async () => {
    const { request } = await presentNotification();

    expect(request.content).toMatchObject({
      title: 'On shift · Refurbishing',
      body: 'Since 9:02 AM',
      sticky: true,
      autoDismiss: false,
    });
  });

  it('says when the clock-in is waiting to sync', async () => {
    const { request } = await presentNotification({
      ...ON_SHIFT_SESSION,
      queuedActions: [{ type: 'clock_in' }],
    });

    expect(request.content.body).toBe('Since 9:02 AM · Waiting to sync');
  });

  it('has a Clock out button that does not open the app', async () => {
    const { request, categoryId, button } = await presentNotification();

    expect(request.content.categoryIdentifier).toBe(categoryId);
    expect(button).toMatchObject({
      buttonTitle: 'Clock out',
      options: { opensAppToForeground: false },
    });
  });

  it('does not hold the session token', async () => {
    const { request } = await presentNotification();

    expect(JSON.stringify(request)).not.toContain(ON_SHIFT_SESSION.credentials.token);
  });

  it('is not posted again while it is unchanged', async () => {
    const { request } = await presentNotification();
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request }]);

    await androidShiftSurfaces.saveSession(ON_SHIFT_SESSION);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('is not posted without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await androidShiftSurfaces.saveSession(ON_SHIFT_SESSION);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('is dismissed when the shift ends', async () => {
    const { request } = await presentNotification();

    await androidShiftSurfaces.saveSession(buildSession());

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
  });

  it('is dismissed at sign-out', async () => {
    const { request } = await presentNotification();

    await androidShiftSurfaces.clearSession();

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
  });
});

describe('a notification response', () => {
  const getListener = () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0];

  it('clocks out while the app runs', async () => {
    const { request, button } = await presentNotification();

    await getListener()({ actionIdentifier: button.identifier, notification: { request } });

    expect(handlers.onClockOut).toHaveBeenCalledWith({ userId: 'user-1', shift: OPEN_SHIFT });
  });

  it('clocks out from the registered background task, which gets the data as JSON text', async () => {
    const { request, button } = await presentNotification();
    const [taskName, runTask] = defineTask.mock.lastCall;
    const content = { dataString: JSON.stringify(request.content.data) };

    await runTask({
      data: { actionIdentifier: button.identifier, notification: { request: { content } } },
    });

    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
    expect(handlers.onClockOut).toHaveBeenCalledWith({ userId: 'user-1', shift: OPEN_SHIFT });
  });

  it('does not clock out for a tap on the notification itself', async () => {
    const { request } = await presentNotification();

    await getListener()({
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { request },
    });

    expect(handlers.onClockOut).not.toHaveBeenCalled();
  });
});
