import { buildInterval, WEEKDAY_NAMES } from '../locations/weeklyHours.js';
import { isAmbiguousTimeRange, parseTimeCell } from './timeCells.js';

const SYNONYMS = [
  [/\s*(\p{Dash}|\bto\b|\bthrough\b)\s*/gu, '-'],
  [/\b(daily|every day)\b/g, 'sun-sat'],
  [/\bweekdays\b/g, 'mon-fri'],
  [/\bweekends\b/g, 'sat-sun'],
  [/\b(open )?(24 hours|all day)\b/g, '00:00-24:00'],
  [/^24\/7$/g, 'sun-sat 00:00-24:00'],
  [/[;&\n]|\band\b/g, ','],
];

// A list of days, then everything up to the next day name.
const DAY = '\\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?s?\\b\\.?';
const CLAUSE_PATTERN = new RegExp(`(${DAY}(?:[-, ]+${DAY})*):?(.*?)(?=${DAY}|$)`, 'gy');

function findWeekday(text) {
  return WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(text.slice(0, 3)));
}

function parseWeekdays(text) {
  return text.split(/[, ]+/).flatMap((range) => {
    const [first, last = first] = range.split('-').map(findWeekday);
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);
  });
}

function parseInterval(text) {
  const times = text.split('-').map(parseTimeCell);
  if (times.length !== 2 || times.includes(null) || isAmbiguousTimeRange(...times)) return null;
  const interval = buildInterval({ open: times[0].time, close: times[1].time });
  return interval.open === interval.close ? null : interval;
}

/** Returns `{ weekdays, intervals }`, or null. A closed day has no intervals. */
function parseClause([, daysText, timesText]) {
  const weekdays = parseWeekdays(daysText);
  const parts = timesText
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  if (parts.join() === 'closed') return { weekdays, intervals: [] };
  const intervals = parts.map(parseInterval);
  const hasChainedRange = /-[^, ]*-/.test(daysText);
  if (intervals.length === 0 || intervals.includes(null) || hasChainedRange) return null;
  return { weekdays, intervals };
}

function listClauseHours({ weekdays, intervals }) {
  return weekdays.flatMap((weekday) => intervals.map((interval) => ({ weekday, ...interval })));
}

/** Reads text such as "Mon-Fri 9am-5pm; Sat 10:00-14:00" as WeeklyHours, else null. */
export function parseHoursCell(cell) {
  const text = SYNONYMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    cell.toLowerCase(),
  );
  const clauses = [...text.matchAll(CLAUSE_PATTERN)].map(parseClause);
  if (clauses.length === 0 || clauses.includes(null)) return null;

  // In "Mon-Sat 9am-1pm; Wed 2pm-5pm", the second clause could replace the first or add to it.
  const namedWeekdays = clauses.flatMap(({ weekdays }) => weekdays);
  if (new Set(namedWeekdays).size < namedWeekdays.length) return null;

  return clauses.flatMap(listClauseHours).sort((first, second) => first.weekday - second.weekday);
}
