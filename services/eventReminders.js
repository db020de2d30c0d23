import { formatEventTime } from '@respruce/rules';
import { useEventReminderStore } from '../stores/eventReminderStore';
import { createSerialExecutor } from '../utils/createSerialExecutor';
import { getEventPhase, getReminderTime } from '../utils/events';
import { EVENTS_QUERY_OPTIONS } from './eventsQuery';
import { queryClient } from './queryCache';

// A concurrent sync could restore a reminder that is being turned off.
const runSerially = createSerialExecutor();

function getReminderId(event) {
  return `event-reminder-${event.id}`;
}

function getOtherStoredEvents(event) {
  return useEventReminderStore.getState().events.filter(({ id }) => id !== event.id);
}

function buildNotification(event, heading) {
  return {
    title: `${heading}: ${event.title}`,
    body: `${formatEventTime(event)}\n${event.address}`,
    path: 'events',
  };
}

function announceChange(notifications, event, heading) {
  const id = `event-change-${event.id}`;
  return notifications.schedule({ ...buildNotification(event, heading), id });
}

async function storeReminder(notifications, event) {
  const id = getReminderId(event);
  if (getEventPhase(event, new Date()) === 'upcoming') {
    const date = getReminderTime(event);
    await notifications.schedule({ ...buildNotification(event, 'Tomorrow'), id, date });
  } else {
    await notifications.cancel(id);
  }
  await useEventReminderStore.setState({ events: [...getOtherStoredEvents(event), event] });
}

async function deleteReminder(notifications, event) {
  await notifications.cancel(getReminderId(event));
  await useEventReminderStore.setState({ events: getOtherStoredEvents(event) });
}

function hasTimeOrAddressChanged(storedEvent, event) {
  return ['startsAt', 'endsAt', 'address'].some((field) => event[field] !== storedEvent[field]);
}

async function reconcileReminder(notifications, storedEvent, event) {
  if (!event) {
    await deleteReminder(notifications, storedEvent);
  } else if (event.status === 'cancelled') {
    await deleteReminder(notifications, event);
    await announceChange(notifications, event, 'Canceled');
  } else if (hasTimeOrAddressChanged(storedEvent, event)) {
    await storeReminder(notifications, event);
    await announceChange(notifications, event, 'New time or place');
  } else if (getEventPhase(event, new Date()) === 'upcoming') {
    // Scheduling replaces by id. It picks up a new title, and restores a reminder that the system
    // dropped, as after a force stop or a restore from backup.
    await storeReminder(notifications, event);
  }
}

export function addEventReminder({ notifications }, event) {
  return runSerially(() => storeReminder(notifications, event));
}

export function removeEventReminder({ notifications }, event) {
  return runSerially(() => deleteReminder(notifications, event));
}

/** Moves or removes each reminder to match `events`, the server's current list. */
export function reconcileEventReminders({ notifications }, events) {
  return runSerially(async () => {
    for (const storedEvent of useEventReminderStore.getState().events) {
      const event = events.find(({ id }) => id === storedEvent.id);
      await reconcileReminder(notifications, storedEvent, event);
    }
  });
}

/** Fetches the events and reconciles the reminders. Works without React, after `initializeApp`. */
export async function syncEventReminders(device) {
  if (useEventReminderStore.getState().events.length === 0) return;
  const events = await queryClient.fetchQuery({ ...EVENTS_QUERY_OPTIONS, staleTime: 0 });
  await reconcileEventReminders(device, events);
}
