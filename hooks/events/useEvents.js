import { useQuery } from '@tanstack/react-query';
import { EVENTS_QUERY_OPTIONS } from '../../services/eventsQuery';
import { findNextEvent, getCurrentEvents, sortEvents } from '../../utils/events';
import { useNow } from '../useNow';
import { usePosition } from '../usePosition';

/** Returns the events that have not ended: nearest first, or soonest first with no position. */
export function useEvents() {
  const query = useQuery(EVENTS_QUERY_OPTIONS);
  const position = usePosition();
  const now = useNow();
  const events = sortEvents(getCurrentEvents(query.data ?? [], position, now));
  return { query, events, hasPosition: Boolean(position), now };
}

export function useNextEvent() {
  return findNextEvent(useEvents().events);
}
