import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from '../../app/initializeApp';
import { createFakeDevice } from '../../dev/createFakeDevice';
import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { enqueueClockAction } from '../../services/clockQueue';
import { getClockState, getTimesheetQueryOptions } from '../../services/clockState';
import { queryClient, saveQueryCache } from '../../services/queryCache';
import { startSession } from '../../services/session';
import { buildClockIn, buildClockOut } from '../../utils/clockActions';

const httpAdapter = require('axios/dist/node/axios.cjs').getAdapter('http');

/** Starts the app's services on a fresh install, without React, signed in as `session`. */
export async function launchQueue(server, session) {
  const userId = session.user.id;
  const device = createFakeDevice({ apiUrl: server.url, httpAdapter });
  const fetchTimesheet = () =>
    queryClient.prefetchQuery({ ...getTimesheetQueryOptions(userId), staleTime: 0 });

  await AsyncStorage.clear();
  await initializeApp(device);
  await startSession(session);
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

    async restart() {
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
