import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { registerShiftSurfaceHandlers } from '../../app/registerShiftSurfaceHandlers';
import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { createClockAction } from '../../services/api/shifts';
import { enqueueClockAction } from '../../services/clockQueue';
import { endSession, startSession } from '../../services/session';
import { publishShiftSurfaces } from '../../services/shiftSurfaces';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { buildClockIn } from '../../utils/clockActions';
import { setUpTestServer } from '../support/testServer';
import { CLOCK_IN, launchWithSurfaces, NOW } from './launchWithSurfaces';

const server = setUpTestServer();
const TWO_HOURS_LATER = '2027-01-12T22:10:00.000Z';
const CLOSED_AT_TAP = { status: 'closed', clockOut: NOW, netMinutes: 340 };

function launchOnShift() {
  return launchWithSurfaces(server, { shifts: [{ clockIn: CLOCK_IN }] });
}

describe('Clock out on the iOS lock screen', () => {
  it('shows the shift as ended when the app next opens, still offline', async () => {
    const app = await launchOnShift();
    await app.setDeviceState({ isOnline: false });
    const clockOut = app.surfaces.tapLockScreenClockOut();

    await app.restartApp();

    await app.waitForSummary({ openShift: null, week: { netMinutes: 340 } });
    expect(app.surfaces.getSession().queuedActions).toEqual([clockOut]);
  });

  it('closes the shift at the time of an offline tap once the phone reconnects', async () => {
    const app = await launchOnShift();
    await app.setDeviceState({ isOnline: false });
    app.surfaces.tapLockScreenClockOut();
    await server.setTime(TWO_HOURS_LATER);
    await app.restartApp();

    await app.setDeviceState({ isOnline: true });

    await app.waitForServerShift(CLOSED_AT_TAP);
    expect(await app.surfaces.listOutboxEntries()).toEqual([]);
  });

  it('is sent by the background task while the app stays closed', async () => {
    const app = await launchOnShift();
    await screen.unmountAsync();
    app.surfaces.tapLockScreenClockOut();

    await app.device.backgroundTask.run();

    await app.waitForServerShift(CLOSED_AT_TAP);
  });

  it('is applied once when Swift has already sent it', async () => {
    const app = await launchOnShift();
    await createClockAction(app.surfaces.tapLockScreenClockOut());

    await app.surfaces.requestRefresh();

    await app.waitForServerShift(CLOSED_AT_TAP);
    expect(await server.call('selectRows', 'clockActions')).toHaveLength(1);
  });

  it('is not lost when it reaches the server before its queued clock-in', async () => {
    const app = await launchWithSurfaces(server);
    await screen.unmountAsync();
    await enqueueClockAction(app.session.user.id, buildClockIn('Sorting', WAREHOUSE_POSITION));
    await publishShiftSurfaces(app.device);
    await server.setTime(TWO_HOURS_LATER);
    const clockOut = app.surfaces.tapLockScreenClockOut();
    await expect(createClockAction(clockOut)).rejects.toMatchObject({ code: 'not_found' });

    await app.surfaces.requestRefresh();

    await app.waitForServerShift({ status: 'closed', netMinutes: 120 });
  });

  it('waits for its own account when another account signs in first', async () => {
    const app = await launchOnShift();
    app.surfaces.tapLockScreenClockOut();
    await endSession('expired');
    await startSession(await server.call('createSignedInUser'));
    await app.surfaces.requestRefresh();
    await endSession('signed_out');

    await startSession(app.session);

    await app.waitForServerShift(CLOSED_AT_TAP);
  });

  it("stays in the outbox when the app's queue cannot be written", async () => {
    const app = await launchOnShift();
    await screen.unmountAsync();
    await app.setDeviceState({ isOnline: false });
    const action = app.surfaces.tapLockScreenClockOut();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const setItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockRejectedValue(new Error('disk full'));

    await app.surfaces.requestRefresh();
    AsyncStorage.setItem.mockImplementation(setItem);
    warn.mockRestore();

    expect(await app.surfaces.listOutboxEntries()).toMatchObject([{ action }]);
  });
});

describe('Clock out on the Android notification', () => {
  it('closes the shift from a cold start with no screen', async () => {
    const app = await launchOnShift();
    await screen.unmountAsync();
    // A new device object makes initializeApp load everything from storage again.
    registerShiftSurfaceHandlers({ ...app.device });

    await app.surfaces.tapNotificationClockOut();

    await app.waitForServerShift(CLOSED_AT_TAP);
    expect(app.getSummary().openShift).toBeNull();
  });

  it('keeps an offline tap through a restart', async () => {
    const app = await launchOnShift();
    await app.setDeviceState({ isOnline: false });
    await app.surfaces.tapNotificationClockOut();
    await server.setTime(TWO_HOURS_LATER);
    await app.restartApp();

    await app.setDeviceState({ isOnline: true });

    await app.waitForServerShift(CLOSED_AT_TAP);
  });

  it('queues one action when the task and the listener both report the tap', async () => {
    const { surfaces, setDeviceState } = await launchOnShift();
    await setDeviceState({ isOnline: false });

    await Promise.all([surfaces.tapNotificationClockOut(), surfaces.tapNotificationClockOut()]);

    expect(useClockQueueStore.getState().pendingEntries).toHaveLength(1);
  });

  it('ignores a tap that Android reports again after the shift has closed', async () => {
    const app = await launchOnShift();
    const shownShift = app.surfaces.getShownShift();
    await app.surfaces.tapNotificationClockOut(shownShift);
    await server.setTime(TWO_HOURS_LATER);

    await app.surfaces.tapNotificationClockOut(shownShift);

    await app.waitForServerShift(CLOSED_AT_TAP);
  });
});
