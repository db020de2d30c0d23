import { createPersistedStore } from './createPersistedStore';

/** `issuesById` holds each issue whose PDF is completely saved, with its `savedAt` timestamp. */
export const useSavedNewsletterStore = createPersistedStore({
  name: 'savedNewsletters',
  version: 1,
  initialState: { issuesById: {} },
});
