import { getInstant } from '@respruce/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

export function waitForEmptyQueue() {
  return waitFor(() => expect(useClockQueueStore.getState().pendingEntries).toEqual([]));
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

    openApp: (path, deviceState) =>
      renderApp(server, { path, session: fixture.session, deviceState }),

    /** Resolves once the timesheet and the warehouse have loaded. */
    async openTimeClock(deviceState) {
      const app = await fixture.openApp('volunteer', deviceState);
      await screen.findByText('This week');
      await screen.findByText('Westbrook warehouse');
      return {
        ...app,
        async clockIn() {
          await pressButton('Clock in');
          await screen.findByRole('button', { name: 'Clock out', disabled: false });
        },
        async clockOutAt(time) {
          await fixture.setTime(time);
          await pressButton('Clock out');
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

  return fixture;
}
