const TIME_PATTERN = /^(\d{1,2})(?::([0-5]\d)(?::[0-5]\d)?)? ?(?:([ap])\.?(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12 pm'],
  ['midnight', '12 am'],
]);

// Without AM or PM, an earlier start such as "1:00" more likely means the afternoon.
const EARLIEST_USUAL_START = '07:00';

/**
 * Reads "9", "9:30 AM", "17:00:00" or "noon", and returns null for other text. In the result, `time`
 * is HH:mm, and `isExplicit` says whether the text settles morning or afternoon.
 */
export function parseTimeCell(cell) {
  const text = cell.toLowerCase();
  const match = TIME_PATTERN.exec(NAMED_TIMES.get(text) ?? text);
  if (!match) return null;
  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (meridiem && (typedHour < 1 || typedHour > 12)) return null;
  if (typedHour * 60 + Number(minuteText) > 24 * 60) return null;
  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour % 24;
  return {
    time: `${String(hour).padStart(2, '0')}:${minuteText}`,
    isExplicit: Boolean(meridiem) || typedHour === 0 || typedHour > 12,
    isPadded: hourText.startsWith('0'),
    hasMeridiem: Boolean(meridiem),
  };
}

function toAfternoon(time) {
  return `${Number(time.slice(0, 2)) + 12}${time.slice(2)}`;
}

/** Returns whether two parsed times, such as 9:00 and 5:00, need AM or PM to be understood. */
export function isAmbiguousTimeRange(start, end) {
  if (start.isExplicit && end.isExplicit) return false;
  if (start.hasMeridiem || end.hasMeridiem) return true;
  if (end.isExplicit) return false;
  // 13:00 to 5:00 could end the same afternoon; 22:00 to 4:30 could not.
  if (start.isExplicit)
    return !end.isPadded && end.time < start.time && toAfternoon(end.time) > start.time;
  return end.time < start.time || (start.time < EARLIEST_USUAL_START && !start.isPadded);
}
