import { createPersistedStore } from './createPersistedStore';

/** The role that the time clock preselects. */
export const useLastRoleStore = createPersistedStore({
  name: 'lastRole',
  version: 1,
  isPrivate: true,
  initialState: { lastRole: null },
});
