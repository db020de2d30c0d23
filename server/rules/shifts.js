import { MINUTE_MS } from './calendar.js';

export const CLOCK_IN_RADIUS_METERS = 200;
export const LUNCH_MINUTES = 30;
export const LUNCH_THRESHOLD_MINUTES = 6 * 60;

export function calculateShiftMinutes(clockIn, clockOut) {
  const grossMinutes = Math.floor((clockOut - clockIn) / MINUTE_MS);
  const lunchMinutes = grossMinutes >= LUNCH_THRESHOLD_MINUTES ? LUNCH_MINUTES : 0;
  return { grossMinutes, lunchMinutes, netMinutes: grossMinutes - lunchMinutes };
}

/** Returns text such as "45 min", "1 h" or "5 h 40 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
