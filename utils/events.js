import { DAY_MS, getDistanceMeters, METERS_PER_MILE } from '@respruce/rules';

const REMINDER_LEAD_MS = DAY_MS;
const NEARBY_RADIUS_METERS = 50 * METERS_PER_MILE;

export function getReminderTime(event) {
  return new Date(Date.parse(event.startsAt) - REMINDER_LEAD_MS);
}

/** Returns 'cancelled', 'in_progress', 'imminent' (too late for a reminder) or 'upcoming'. */
export function getEventPhase(event, now) {
  if (event.status === 'cancelled') return 'cancelled';
  if (new Date(event.startsAt) <= now) return 'in_progress';
  return getReminderTime(event) <= now ? 'imminent' : 'upcoming';
}

/** Drops the events that have ended and adds `distanceMeters`, which is null with no `position`. */
export function getCurrentEvents(events, position, now) {
  return events
    .filter((event) => new Date(event.endsAt) > now)
    .map((event) => ({ ...event, distanceMeters: position && getDistanceMeters(position, event) }));
}

function compareByStart(first, second) {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

/** Sorts by distance, then by start, so events without a distance are in date order. */
export function sortEvents(events) {
  return [...events].sort(
    (first, second) =>
      first.distanceMeters - second.distanceMeters || compareByStart(first, second),
  );
}

/** Returns the soonest event within NEARBY_RADIUS_METERS, or else the soonest anywhere. */
export function findNextEvent(events) {
  const candidates = events.filter((event) => event.status !== 'cancelled').sort(compareByStart);
  return candidates.find((event) => event.distanceMeters <= NEARBY_RADIUS_METERS) ?? candidates[0];
}
