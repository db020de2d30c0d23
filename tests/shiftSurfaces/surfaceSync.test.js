import { screen, waitFor } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';
import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { refreshSessionUser } from '../../services/account';
import { createClockAction } from '../../services/api/shifts';
import { getVolunteerSummary } from '../../services/api/summary';
import { enqueueClockAction } from '../../services/clockQueue';
import { endSession, startSession } from '../../services/session';
import { publishShiftSurfaces } from '../../services/shiftSurfaces';
import { buildClockIn, buildClockOut } from '../../utils/clockActions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';
import { CLOCK_IN, launchWithSurfaces, NOW } from './launchWithSurfaces';

const server = setUpTestServer();
const OPEN_SHIFT = { clockIn: CLOCK_IN };
const CLOSED_SHIFT = { clockIn: CLOCK_IN, clockOut: NOW };

describe('shift surfaces', () => {
  it('get the token and the summary after sign-in', async () => {
    const { token, user } = await server.call('createSignedInUser');
    const { device } = await renderApp(server);

    await startSession({ token, user });

    await waitFor(() =>
      expect(device.shiftSurfaces.getSession()).toMatchObject({
        credentials: { userId: user.id, token, apiUrl: server.url },
        snapshot: { userId: user.id, summary: { displayName: user.displayName } },
      }),
    );
  });

  it('get the same summary from the app as from the server, which is what Swift decodes', async () => {
    const earlierShift = { clockIn: '2027-01-05T14:00:00Z', clockOut: '2027-01-05T16:00:00Z' };
    const app = await launchWithSurfaces(server, { shifts: [earlierShift, OPEN_SHIFT] });

    expect(app.surfaces.getSession().snapshot).toEqual({
      userId: app.session.user.id,
      summary: await getVolunteerSummary(),
      updatedAt: NOW,
    });
  });

  it('are cleared at sign-out, even offline', async () => {
    const app = await launchWithSurfaces(server, { shifts: [OPEN_SHIFT] });
    await app.setDeviceState({ isOnline: false });

    await endSession('signed_out');

    await waitFor(() => expect(app.surfaces.getSession()).toBeNull());
  });

  it('stay cleared when a slow update finishes after sign-out', async () => {
    const { surfaces } = await launchWithSurfaces(server);
    const { saveSession } = surfaces;
    jest.spyOn(surfaces, 'saveSession').mockImplementationOnce(async (session) => {
      await endSession('signed_out');
      await delay(200);
      await saveSession(session);
    });

    await publishShiftSurfaces({ network: { apiUrl: server.url }, shiftSurfaces: surfaces });

    await waitFor(() => expect(surfaces.getSession()).toBeNull());
  });

  it('are cleared when a background refresh finds the session revoked', async () => {
    const { surfaces } = await launchWithSurfaces(server);
    await screen.unmountAsync();
    await server.call('deleteRows', 'sessions');

    await surfaces.requestRefresh();

    expect(surfaces.getSession()).toBeNull();
  });

  it("do not show the previous account's hours to the next account", async () => {
    const app = await launchWithSurfaces(server, { shifts: [CLOSED_SHIFT] });
    const nextSession = await server.call('createSignedInUser');
    await app.setDeviceState({ isOnline: false });

    await endSession('signed_out');
    await startSession(nextSession);

    await waitFor(() =>
      expect(app.surfaces.getSession()).toMatchObject({
        credentials: { token: nextSession.token },
        snapshot: null,
      }),
    );
  });

  it('show an offline clock-in at once, with its queued action', async () => {
    const app = await launchWithSurfaces(server);
    await app.setDeviceState({ isOnline: false });
    const clockIn = buildClockIn('Sorting', WAREHOUSE_POSITION);

    await enqueueClockAction(app.session.user.id, clockIn);

    await app.waitForSummary({ openShift: { id: clockIn.shiftId, role: 'Sorting', clockIn: NOW } });
    expect(app.surfaces.getSession().queuedActions).toEqual([clockIn]);
  });

  it('end the shift and add its hours after Clock out on the time clock', async () => {
    const app = await launchWithSurfaces(server, { shifts: [OPEN_SHIFT], path: 'volunteer' });

    await pressButton('Clock out');

    await app.waitForSummary({ openShift: null, week: { netMinutes: 340 } });
  });

  it('end a shift that another device closed, on return to the foreground', async () => {
    const app = await launchWithSurfaces(server, { shifts: [OPEN_SHIFT] });
    await createClockAction(buildClockOut(app.getSummary().openShift));

    await app.returnToForeground();

    await app.waitForSummary({ openShift: null });
  });

  it('lose the QR code when the account is closed', async () => {
    const app = await launchWithSurfaces(server);
    await server.call(
      'updateRows',
      'users',
      { id: app.session.user.id },
      { accountStatus: 'closed' },
    );

    await refreshSessionUser();

    await app.waitForSummary({ accountStatus: 'closed', badgeQrRows: null });
  });

  it.each([
    ['Saturday 23:59', '2027-01-17T04:59:00Z', 340, 340],
    ['Sunday 00:00', '2027-01-17T05:00:00Z', 0, 340],
    ['February 1, 00:00', '2027-02-01T05:00:00Z', 0, 0],
  ])(
    'have the right totals on %s with the app closed and offline',
    async (_label, instant, weekMinutes, monthMinutes) => {
      const app = await launchWithSurfaces(server, { shifts: [CLOSED_SHIFT] });
      await app.setDeviceState({ isOnline: false });
      await screen.unmountAsync();
      await server.setTime(instant);

      await app.surfaces.requestRefresh();

      expect(app.surfaces.getSession().isOffline).toBe(true);
      expect(app.getSummary()).toMatchObject({
        week: { netMinutes: weekMinutes },
        month: { netMinutes: monthMinutes },
        allTimeNetMinutes: 340,
      });
    },
  );
});
