import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reconcileEventReminders } from '../../services/eventReminders';
import { EVENTS_QUERY_OPTIONS } from '../../services/eventsQuery';
import { useEventReminderStore } from '../../stores/eventReminderStore';
import { useDevice } from '../useDevice';

/** Reconciles the reminders each time the events are fetched, as on return to the foreground. */
export function useEventReminderSync() {
  const device = useDevice();
  const hasReminders = useEventReminderStore((state) => state.events.length > 0);
  const query = useQuery({ ...EVENTS_QUERY_OPTIONS, enabled: hasReminders, staleTime: 0 });
  // A list restored from storage can be older than the reminders.
  const fetchedEvents = query.isSuccess && query.isFetchedAfterMount ? query.data : null;

  useEffect(() => {
    if (fetchedEvents) reconcileEventReminders(device, fetchedEvents).catch(console.warn);
  }, [device, fetchedEvents]);
}
