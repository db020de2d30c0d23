import { listEvents } from './api/events';

export const EVENTS_QUERY_OPTIONS = {
  queryKey: ['events'],
  queryFn: listEvents,
  meta: { persist: true },
};
