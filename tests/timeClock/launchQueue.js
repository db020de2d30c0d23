import { initializeApp } from '../../app/initializeApp';
import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { enqueueClockAction } from '../../services/clockQueue';
import { getClockState, getTimesheetQueryOptions } from '../../services/clockState';
import { queryClient, saveQueryCache } from '../../services/queryCache';
import { startSession } from '../../services/session';
import { buildClockIn, buildClockOut } from '../../utils/clockActions';
import { installApp } from '../support/installApp';

/** Starts the app's services on a fresh install, without React, signed in as `session`. */
export async function launchQueue(server, session) {
  const userId = session.user.id;
  const device = await installApp(server, { session });
  const fetchTimesheet = () =>
    queryClient.prefetchQuery({ ...getTimesheetQueryOptions(userId), staleTime: 0 });

  await fetchTimesheet();

  return {
    userId,
    fetchTimesheet,
    setDeviceState: device.state.setState,

    /** Queues what the time clock's button would: a clock-out on shift, and a clock-in otherwise. */
    async toggleClock(positionPromise) {
      const { openShift } = getClockState(userId);
      const action = openShift
        ? buildClockOut(openShift)
        : buildClockIn('Sorting', WAREHOUSE_POSITION);
      await enqueueClockAction(userId, action, positionPromise);
      return action;
    },

    async restartApp() {
      await saveQueryCache();
      await initializeApp({ ...device });
    },

    revokeSessions: () => server.call('deleteRows', 'sessions', { userId }),

    async signInAgain() {
      await startSession({
        user: session.user,
        token: await server.call('createSessionToken', userId),
      });
      await fetchTimesheet();
    },
  };
}
