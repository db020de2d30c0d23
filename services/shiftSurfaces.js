// The shift surfaces are the watch app, the widgets, the live activity and Android's ongoing
// notification.
import { useClockQueueStore } from '../stores/clockQueueStore';
import { useSessionStore } from '../stores/sessionStore';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { enqueueClockAction, syncClockQueue } from './clockQueue';
import { getClockState, getTimesheetQueryOptions } from './clockState';
import { queryClient, saveQueryCache } from './queryCache';
import { buildSurfaceSession, getSummaryQueryOptions } from './surfaceSession';

const runSerially = createSerialExecutor();

function publishSession({ network, shiftSurfaces }) {
  const session = buildSurfaceSession(network.apiUrl);
  return session ? shiftSurfaces.saveSession(session) : shiftSurfaces.clearSession();
}

/**
 * Sends the local state to every surface. Calls run in order and each reads the state when it runs,
 * so a slow update cannot undo a sign-out. Never rejects.
 */
export function publishShiftSurfaces(device) {
  return runSerially(() => publishSession(device)).catch(console.warn);
}

/**
 * Moves the actions of the lock screen and the watch into the app's queue. Those already sent move
 * too: the repeat changes nothing on the server, and the app shows their result even offline.
 */
async function importOutbox(device) {
  const entries = await device.shiftSurfaces.listOutboxEntries();
  await Promise.all(entries.map(({ userId, action }) => enqueueClockAction(userId, action)));
  // The surfaces get the queue's copy of each action before they lose their own.
  await publishShiftSurfaces(device);
  await Promise.all(entries.map(({ action }) => device.shiftSurfaces.deleteOutboxEntry(action.id)));
}

async function fetchServerState() {
  const { user } = useSessionStore.getState();
  if (!user) return;
  await Promise.all([
    queryClient.prefetchQuery({ ...getSummaryQueryOptions(user.id), staleTime: 0 }),
    queryClient.prefetchQuery({ ...getTimesheetQueryOptions(user.id), staleTime: 0 }),
  ]);
  // The system can suspend a background task before the next throttled write.
  await saveQueryCache();
}

/** Sends the surfaces' actions, then updates them from the server. Never rejects. */
export async function syncShiftSurfaces(device) {
  await importOutbox(device).catch(console.warn);
  await syncClockQueue();
  await fetchServerState().catch(console.warn);
  await publishShiftSurfaces(device);
}

/** Queues a clock-out unless its shift has already ended: Android can report one tap twice. */
export async function enqueueClockOutOnce(userId, clockOut) {
  const isQueued = useClockQueueStore
    .getState()
    .pendingEntries.some(
      ({ action }) => action.type === 'clock_out' && action.shiftId === clockOut.shiftId,
    );
  const shift = getClockState(userId)?.recentShifts.find(({ id }) => id === clockOut.shiftId);
  if (!isQueued && !shift?.clockOut) await enqueueClockAction(userId, clockOut);
}
