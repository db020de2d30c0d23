import { useClockQueueStore } from '../stores/clockQueueStore';
import { useSessionStore } from '../stores/sessionStore';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { isPermanentFailure } from './api/ApiError';
import { createClockAction } from './api/shifts';
import { cacheShift, invalidateTimesheet } from './clockState';

// The server refuses a repeated id with a different body, so an action is not sent until it has
// been saved in its final form.
const pendingWritesByActionId = new Map();

const runSerially = createSerialExecutor();
// The sync that has been requested and has not started yet, if any.
let queuedSync = null;

function insertPendingEntry(newEntry) {
  return useClockQueueStore.setState(({ pendingEntries }) => {
    const isLater = ({ action }) =>
      Date.parse(action.occurredAt) > Date.parse(newEntry.action.occurredAt);
    return {
      pendingEntries: [
        ...pendingEntries.filter((entry) => !isLater(entry)),
        newEntry,
        ...pendingEntries.filter(isLater),
      ],
    };
  });
}

async function addPosition(actionId, positionPromise) {
  const position = await positionPromise;
  if (!position) return;
  await useClockQueueStore.setState(({ pendingEntries }) => ({
    pendingEntries: pendingEntries.map((entry) =>
      entry.action.id === actionId
        ? { ...entry, action: { ...entry.action, lat: position.lat, lng: position.lng } }
        : entry,
    ),
  }));
}

/**
 * Adds an action to the queue in timestamp order, unless its id is already there, and resolves once
 * it is in storage. If the write fails it rejects, and the action stays queued in memory.
 *
 * @param {string} userId
 * @param {import('./api/schema').components['schemas']['ClockAction']} action
 * @param {Promise<{ lat: number, lng: number } | null>} [positionPromise] Delays sending, but not
 *   saving, until it settles; its position is added to the action.
 */
export async function enqueueClockAction(userId, action, positionPromise) {
  const { pendingEntries, refusedEntries } = useClockQueueStore.getState();
  if ([...pendingEntries, ...refusedEntries].some((entry) => entry.action.id === action.id)) {
    // The first write may have failed, and the caller deletes its own copy once this resolves.
    await useClockQueueStore.setState({});
    return;
  }

  const insertion = insertPendingEntry({ userId, action });
  const writes = Promise.allSettled([insertion, addPosition(action.id, positionPromise)]);
  pendingWritesByActionId.set(
    action.id,
    writes.then(() => pendingWritesByActionId.delete(action.id)),
  );
  await insertion;
}

/** Removes an entry from the queue. With `refusalCode`, the same write keeps it as refused. */
function dequeueEntry(entry, refusalCode) {
  return useClockQueueStore.setState(({ pendingEntries, refusedEntries }) => ({
    pendingEntries: pendingEntries.filter(({ action }) => action.id !== entry.action.id),
    refusedEntries: refusalCode
      ? [...refusedEntries, { ...entry, code: refusalCode }]
      : refusedEntries,
  }));
}

/** Returns whether `entry` was dequeued, which follows a success or a permanent failure. */
async function sendEntry(entry) {
  let refusalCode;
  try {
    await cacheShift(await createClockAction(entry.action));
  } catch (error) {
    if (!isPermanentFailure(error)) return false;
    // The watch can copy a clock-out before its position is added, so one id can have two bodies.
    const isAlreadyApplied = entry.action.type === 'clock_out' && error.code === 'id_conflict';
    if (!isAlreadyApplied) refusalCode = error.code;
  }
  invalidateTimesheet(entry.userId);
  await dequeueEntry(entry, refusalCode);
  return true;
}

function findNextEntry() {
  const { user } = useSessionStore.getState();
  return useClockQueueStore.getState().pendingEntries.find(({ userId }) => userId === user?.id);
}

async function sendPendingEntries() {
  // The account and the queue can change during any await, so each pass reads both again.
  for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
    const pendingWrites = pendingWritesByActionId.get(entry.action.id);
    if (pendingWrites) {
      await pendingWrites;
      continue;
    }
    const isDequeued = await sendEntry(entry);
    if (!isDequeued) return;
  }
}

/**
 * Sends the signed-in user's actions in order, and stops at the first that must be retried. Calls
 * made during a sync share one further sync after it. Never rejects.
 */
export function syncClockQueue() {
  queuedSync ??= runSerially(() => {
    queuedSync = null;
    return sendPendingEntries().catch(console.warn);
  });
  return queuedSync;
}

export function dismissRefusedActions(shiftId) {
  return useClockQueueStore.setState(({ refusedEntries }) => ({
    refusedEntries: refusedEntries.filter(({ action }) => action.shiftId !== shiftId),
  }));
}

/** Deletes the actions of a deleted account, which can never send them. */
export function discardClockActions(userId) {
  const belongsToOtherUser = (entry) => entry.userId !== userId;
  return useClockQueueStore.setState(({ pendingEntries, refusedEntries }) => ({
    pendingEntries: pendingEntries.filter(belongsToOtherUser),
    refusedEntries: refusedEntries.filter(belongsToOtherUser),
  }));
}
