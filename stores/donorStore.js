import { createPersistedStore } from './createPersistedStore';

/** The name and e-mail address last used on a receipt. */
export const useDonorStore = createPersistedStore({
  name: 'donor',
  version: 1,
  isPrivate: true,
  initialState: { donorName: '', email: '' },
});
