import { formatEventTime, formatLocalDate, getLocalDate, sortByDistance } from '@respruce/rules';

function formatEvent(event) {
  return `${event.title}: ${formatEventTime(event)}, at ${event.address}.`;
}

function isHeldOn({ startsAt, endsAt }, localDate) {
  return getLocalDate(startsAt) <= localDate && localDate <= getLocalDate(endsAt);
}

/** Describes the event on the day asked about, or else the next event and the closest one. */
export function describeEvents({ events, dates, origin, locality }) {
  if (events.length === 0) return { text: 'No collection events are scheduled right now.' };

  const eventsByDistance = origin ? sortByDistance(events, origin) : events;
  const datedEvent = eventsByDistance.find((event) => dates.some((date) => isHeldOn(event, date)));
  if (datedEvent) return { text: `We're holding ${formatEvent(datedEvent)}` };

  const paragraphs = [`Our next collection event is ${formatEvent(events[0])}`];
  if (dates.length > 0) {
    const days = dates.map((date) => formatLocalDate(date, 'MMMM d')).join(' or ');
    paragraphs.unshift(`No event is scheduled for ${days}.`);
  }
  if (eventsByDistance[0] !== events[0]) {
    paragraphs.push(
      `The closest one to ${locality?.name ?? 'you'} is ${formatEvent(eventsByDistance[0])}`,
    );
  }
  return { text: paragraphs.join('\n') };
}
