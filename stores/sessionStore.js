import { createPersistedStore } from './createPersistedStore';

/** Change it through services/session.js, which keeps the two tokens in the secure store. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  version: 1,
  initialState: { user: null, signOutReason: null, token: null, installationToken: null },
  partialize: ({ user, signOutReason }) => ({ user, signOutReason }),
});
