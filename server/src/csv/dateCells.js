import { isLocalDate } from '@respruce/rules';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

export const DATE_MESSAGE = 'Format this as a date with the month first, like 3/14/2026.';

// Numeric dates are month first. "yy" precedes "yyyy", which would read 26 as the year 26.
const DATE_PATTERNS = [
  'M/d/yy',
  'M/d/yyyy',
  'yyyy-M-d',
  'yyyy/M/d',
  'M-d-yyyy',
  'MMMM d, yyyy',
  'MMMM d yyyy',
  'EEEE, MMMM d, yyyy',
  'd MMMM yyyy',
  'd-MMM-yy',
  'd-MMM-yyyy',
];

// A spreadsheet adds this when a date is in a date-and-time column.
const MIDNIGHT_SUFFIX_PATTERN = /[ T](0?0:00(:00)?|12:00(:00)? AM)$/i;

/** Returns YYYY-MM-DD, or null. A two-digit year is the one within 50 years of `now`. */
export function parseDateCell(cell, now) {
  const text = cell.replace(MIDNIGHT_SUFFIX_PATTERN, '');
  if (isLocalDate(text)) return text;
  for (const pattern of DATE_PATTERNS) {
    const date = parse(text, pattern, now);
    const localDate = isValid(date) && format(date, 'yyyy-MM-dd');
    if (localDate && isLocalDate(localDate)) return localDate;
  }
  return null;
}

/** Reads dates separated by semicolons, commas or line breaks. Returns null if any is unreadable. */
export function parseDateListCell(cell, now) {
  const dates = cell
    .split(/[;\n]/)
    .flatMap((part) => (parseDateCell(part.trim(), now) ? part : part.split(',')))
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part) => parseDateCell(part, now));
  return dates.includes(null) ? null : dates;
}
