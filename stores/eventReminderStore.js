import { createPersistedStore } from './createPersistedStore';

/**
 * `events` holds each event that has a reminder, as the user last knew it. Change it through
 * services/eventReminders.js.
 */
export const useEventReminderStore = createPersistedStore({
  name: 'eventReminders',
  version: 1,
  initialState: { events: [] },
});
