import { addDaysToLocalDate, getLocalDate, getWeekday } from '@respruce/rules';
import { casual as dateParser } from 'chrono-node/en';
import { DAY_SLOT } from './words.js';

const SUNDAY = 0;
const WEEKEND_PATTERN = /\b(next )?weekends?\b/i;
const DAY_AFTER_TOMORROW_PATTERN = /\b(the )?day after tomorrow\b/i;
// chrono also finds a date in a duration, as in "40 hours of service"; "in 3 days" is a real one.
const DURATION_PATTERN = /^(?!in \w+ days$).*\b(now|hours?|minutes?|seconds?|days?|weeks?)\b/i;

function getNextDate(today, weekday) {
  return addDaysToLocalDate(today, (weekday - getWeekday(today) + 7) % 7);
}

function listWeekendDates(today, isNextWeekend) {
  const sunday = addDaysToLocalDate(getNextDate(today, SUNDAY), isNextWeekend ? 7 : 0);
  return [addDaysToLocalDate(sunday, -1), sunday].filter((date) => date >= today);
}

/**
 * Finds the day that a question asks about. Returns its local dates (two for a weekend, none if it
 * names no day to come) and the question with the day replaced by DAY_SLOT.
 */
export function findDates(question, now) {
  const today = getLocalDate(now);
  const weekendMatch = question.match(WEEKEND_PATTERN);
  if (weekendMatch) {
    const dates = listWeekendDates(today, Boolean(weekendMatch[1]));
    return { dates, text: question.replace(WEEKEND_PATTERN, DAY_SLOT) };
  }

  // chrono does not read "Sundays". A reference in UTC makes its result a local calendar date.
  const text = question
    .replace(/(?<=[a-z]day|tomorrow)['’]?s\b/gi, '')
    .replace(DAY_AFTER_TOMORROW_PATTERN, 'in 2 days');
  const reference = { instant: new Date(`${today}T12:00:00Z`), timezone: 0 };
  const results = dateParser
    .parse(text, reference, { forwardDate: true })
    .filter(({ start }) => start.isCertain('day') || start.isCertain('weekday'))
    .filter((result) => !DURATION_PATTERN.test(result.text));
  const dates = results.map((result) => getLocalDate(result.date(), 'UTC'));
  return {
    dates: [...new Set(dates)].filter((date) => date >= today).slice(0, 2),
    text: results.reduce((maskedText, result) => maskedText.replace(result.text, DAY_SLOT), text),
  };
}
