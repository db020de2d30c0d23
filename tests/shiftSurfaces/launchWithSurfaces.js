import { waitFor } from '@testing-library/react-native';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { renderApp } from '../support/renderApp';

// 09:00 and 15:10 on a Tuesday in Maine: 340 net minutes.
export const CLOCK_IN = '2027-01-12T14:00:00.000Z';
export const NOW = '2027-01-12T20:10:00.000Z';

/** Launches the app at NOW with `shifts` on the server, and waits until the surfaces show them. */
export async function launchWithSurfaces(server, { shifts = [], path } = {}) {
  await server.setTime(NOW);
  await server.call('completeOrganization');
  const session = await server.call('createSignedInUser');
  for (const shift of shifts) await server.call('createShift', session.user.id, shift);

  const app = await renderApp(server, { session, path });
  const surfaces = app.device.shiftSurfaces;
  await surfaces.requestRefresh();

  const getSummary = () => surfaces.getSession()?.snapshot?.summary;
  return {
    ...app,
    session,
    surfaces,
    getSummary,
    waitForSummary: (expectedFields) =>
      waitFor(() => expect(getSummary()).toMatchObject(expectedFields)),
    /** Also waits until the queue is empty, and fails if an action was refused. */
    waitForServerShift: (expectedFields) =>
      waitFor(async () => {
        expect(await server.call('selectRows', 'shifts')).toMatchObject([expectedFields]);
        expect(useClockQueueStore.getState()).toMatchObject({
          pendingEntries: [],
          refusedEntries: [],
        });
      }),
  };
}
