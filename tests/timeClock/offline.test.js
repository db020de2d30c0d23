import { screen } from '@testing-library/react-native';
import { interceptUrl, loseRequest } from '../support/interceptors';
import { pressButton } from '../support/userActions';
import { setUpTimeClock, TODAY, TOMORROW, waitForEmptyQueue } from './setUpTimeClock';

const fixture = setUpTimeClock();
const CLOSED_SHIFTS = [{ status: 'closed', netMinutes: 180 }];
const WEAK_SIGNAL = { interceptRequest: interceptUrl('/clock-actions', loseRequest) };

async function queueClockOut(deviceState = { isOnline: false }) {
  await fixture.createShift(TODAY, '09:00');
  const app = await fixture.openTimeClock({ notificationPermission: 'denied' });
  await app.setDeviceState(deviceState);
  await app.clockOutAt('12:00');
  return app;
}

describe('A clock-out that cannot be sent', () => {
  it('counts at once, marked as waiting to sync', async () => {
    await queueClockOut();

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month: 3 h')).toBeOnTheScreen();
  });

  it('closes the shift at its own time on reconnect (acceptance check 8)', async () => {
    const app = await queueClockOut();
    await fixture.setTime('14:00');

    await app.setDeviceState({ isOnline: true });

    await waitForEmptyQueue();
    expect(await fixture.listShifts()).toMatchObject(CLOSED_SHIFTS);
    expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen();
  });

  it('syncs on return to the foreground', async () => {
    const app = await queueClockOut(WEAK_SIGNAL);
    await app.setDeviceState({ interceptRequest: null });

    await app.returnToForeground();

    await waitForEmptyQueue();
    expect(await fixture.listShifts()).toMatchObject(CLOSED_SHIFTS);
  });

  it('syncs in the background task, even with notifications denied', async () => {
    const app = await queueClockOut();
    await screen.unmountAsync();
    await app.setDeviceState({ isOnline: true });

    await app.device.backgroundTask.run();

    expect(await fixture.listShifts()).toMatchObject(CLOSED_SHIFTS);
  });

  it('stays visible after a restart once it is refused as too old', async () => {
    const app = await queueClockOut();
    await fixture.setTime('12:01', TOMORROW);
    await app.setDeviceState({ isOnline: true });
    await waitForEmptyQueue();

    await app.restartApp('volunteer');

    expect(
      await screen.findByText("Tue, Jan 12, 12:00 PM. It couldn't reach us within 24 hours."),
    ).toBeOnTheScreen();
  });

  it('can be dismissed once it is refused', async () => {
    const app = await queueClockOut();
    await fixture.setTime('12:01', TOMORROW);
    await app.setDeviceState({ isOnline: true });

    await pressButton('Dismiss');
    await pressButton('Remove');

    expect(screen.queryByText("Your clock-out wasn't recorded")).not.toBeOnTheScreen();
  });
});

describe('An offline clock-in', () => {
  it('is still running after an offline restart', async () => {
    const app = await fixture.openTimeClock();
    await app.setDeviceState({ isOnline: false });
    await app.clockIn();
    await fixture.setTime('10:30');

    await app.restartApp('volunteer');

    expect(await screen.findByText('1:30:00')).toBeOnTheScreen();
  });
});
