// A clock time is what a TimeField holds: `{ text: '9:30', period: 'AM' }`.

/** Inserts the colon, which a number pad lacks: "930" becomes "9:30". */
export function maskClockText(text) {
  const digits = text.replace(/\D/g, '').slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, -2)}:${digits.slice(-2)}` : digits;
}

/** Returns HH:mm, or null if `text` is not a 12-hour time. An hour alone means on the hour. */
export function parseClockTime({ text, period }) {
  const match = /^(0?[1-9]|1[0-2])(?::([0-5]\d))?$/.exec(text);
  if (!match) return null;
  const hour = (Number(match[1]) % 12) + (period === 'PM' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${match[2] ?? '00'}`;
}

/** Converts HH:mm to a clock time. An empty `time` gives empty text with `defaultPeriod`. */
export function toClockTime(time, defaultPeriod) {
  if (!time) return { text: '', period: defaultPeriod };
  const hour = Number(time.slice(0, 2));
  return { text: `${hour % 12 || 12}${time.slice(2)}`, period: hour < 12 ? 'AM' : 'PM' };
}
