import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../services/device/notifications';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = { id: 'event:1', title: 'Tomorrow', body: 'Collection day', path: 'events' };
const DATE = new Date('2027-03-12T14:00:00Z');

function buildResponse(actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
  const { id, title, body, path } = REMINDER;
  const request = { identifier: id, content: { title, body, data: { path } } };
  return { actionIdentifier, notification: { request } };
}

function watchTaps() {
  const listener = jest.fn();
  notifications.watchTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

beforeEach(() => jest.resetAllMocks());

describe('permission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reports %j as %s', async (permission, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });

  it('creates a channel before the prompt on Android only', async () => {
    const calls = [];
    Notifications.setNotificationChannelAsync.mockImplementation(() => calls.push('channel'));
    Notifications.requestPermissionsAsync.mockImplementation(() => {
      calls.push('prompt');
      return { status: 'granted' };
    });

    await notifications.requestPermission();

    expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
  });
});

describe('scheduling', () => {
  it.each([
    ['no date', undefined, { channelId: 'updates' }],
    ['a date', DATE, { channelId: 'updates', type: 'date', date: DATE.getTime() }],
  ])('builds the trigger for %s', async (_description, date, expectedTrigger) => {
    await notifications.schedule({ ...REMINDER, date });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
      expectedTrigger,
    );
  });

  it('lists a reminder as it was scheduled', async () => {
    await notifications.schedule({ ...REMINDER, date: DATE });
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await notifications.listScheduled()).toEqual([{ ...REMINDER, date: DATE }]);
  });

  it('cancels both the pending and the shown notification', async () => {
    await notifications.cancel('event:1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('event:1');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('event:1');
  });
});

describe('watchTaps', () => {
  it('consumes the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());

    const { listener } = watchTaps();

    expect(listener).toHaveBeenCalledWith(REMINDER);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a later tap', () => {
    const { listener, emitResponse } = watchTaps();

    emitResponse(buildResponse());

    expect(listener.mock.calls).toEqual([[REMINDER]]);
  });

  it('ignores an action button', () => {
    const { listener, emitResponse } = watchTaps();

    emitResponse(buildResponse('clock-out'));

    expect(listener).not.toHaveBeenCalled();
  });
});
