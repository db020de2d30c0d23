import { addDaysToLocalDate, getInstant, getLocalDate } from '@respruce/rules';

/** Returns the instant of local `time` (HH:mm) on the date `ageDays` before today. */
export function getPastInstant({ clock }, ageDays, time) {
  return getInstant(addDaysToLocalDate(getLocalDate(clock.now()), -ageDays), time);
}

/** Returns a copy of `context` whose clock is fixed at `instant`. */
export function createPastContext(context, instant) {
  return { ...context, clock: { now: () => instant } };
}
