import { createPersistedStore } from './createPersistedStore';

export const usePushStore = createPersistedStore({
  name: 'push',
  version: 1,
  isPrivate: true,
  initialState: { pushToken: null },
});
