import { backgroundTask } from '../../services/device/backgroundTask';
import { notifications } from '../../services/device/notifications';
import { push } from '../../services/device/push';

jest.mock('../../services/device/backgroundTask', () => ({ backgroundTask: { start: jest.fn() } }));
jest.mock('../../services/device/notifications', () => ({
  notifications: { requestPermission: jest.fn(async () => 'denied') },
}));

describe('push.register', () => {
  it('starts the background task although permission is denied', async () => {
    await push.register();

    expect(notifications.requestPermission).toHaveBeenCalled();
    expect(backgroundTask.start).toHaveBeenCalled();
  });

  it('returns a different token each time', async () => {
    expect(await push.register()).not.toBe(await push.register());
  });
});
