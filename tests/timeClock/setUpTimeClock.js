import { getInstant } from '@respruce/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryCache';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

/** Applies `interceptClockAction` to POST /clock-actions, and lets other requests through. */
export function interceptClockActions(interceptClockAction) {
  return (config, sendRequest) =>
    config.url === '/clock-actions'
      ? interceptClockAction(config, sendRequest)
      : sendRequest(config);
}

/** An interceptor under which the server handles the request but the app sees a timeout. */
export async function loseResponse(config, sendRequest) {
  await sendRequest(config).catch(() => undefined);
  throw new Error('timeout of 10000ms exceeded');
}

export function waitForEmptyQueue() {
  return waitFor(() => expect(useClockQueueStore.getState().pendingEntries).toEqual([]));
}

export function waitForIdleQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Starts each test at 9:00 AM on TODAY, with a warehouse and a volunteer's `session`. */
export function setUpTimeClock() {
  const server = setUpTestServer();
  const fixture = {
    server,
    session: null,
    setTime: (time, localDate = TODAY) => server.setTime(getInstant(localDate, time)),
    listShifts: () => server.call('selectRows', 'shifts'),

    /** The shift is open if `endTime` is omitted. */
    createShift: (localDate, startTime, endTime, overrides) =>
      server.call('createShift', fixture.session.user.id, {
        clockIn: getInstant(localDate, startTime),
        clockOut: endTime && getInstant(localDate, endTime),
        ...overrides,
      }),

    async openApp(path, deviceState) {
      const app = await renderApp(server, { path, session: fixture.session, deviceState });
      const pressButton = async (name) =>
        app.user.press(await screen.findByRole('button', { name, disabled: false }));
      return { ...app, pressButton };
    },

    /** Resolves once the timesheet and the warehouse have loaded. */
    async openTimeClock(deviceState) {
      const app = await fixture.openApp('volunteer', deviceState);
      await screen.findByText('This week');
      await screen.findByText('Westbrook warehouse');
      return {
        ...app,
        async clockIn() {
          await app.pressButton('Clock in');
          await screen.findByRole('button', { name: 'Clock out', disabled: false });
        },
        async clockOutAt(time) {
          await fixture.setTime(time);
          await app.pressButton('Clock out');
          await screen.findByText('Shift complete');
        },
      };
    },
  };

  beforeEach(async () => {
    await fixture.setTime('09:00');
    await server.call('completeOrganization');
    fixture.session = await server.call('createSignedInUser');
  });

  // A request in flight can deadlock with the database reset of the next test.
  afterEach(waitForIdleQueries);

  return fixture;
}
