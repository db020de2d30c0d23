import { createPersistedStore } from './createPersistedStore';

/**
 * Clock actions of every account that has used this device; sign-out keeps them. A pending entry is
 * `{ userId, action }`, and a refused entry adds the problem `code`. Change it through
 * services/clockQueue.js.
 */
export const useClockQueueStore = createPersistedStore({
  name: 'clockQueue',
  version: 1,
  initialState: { pendingEntries: [], refusedEntries: [] },
});
