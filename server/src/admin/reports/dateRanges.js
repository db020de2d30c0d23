import {
  addDaysToLocalDate,
  addMonthsToLocalMonth,
  getLocalDate,
  getLocalMonth,
} from '@respruce/rules';
import { readFilters } from '../lists/filters.js';

function getMonthRange(month) {
  const nextMonthStart = `${addMonthsToLocalMonth(month, 1)}-01`;
  return { from: `${month}-01`, to: addDaysToLocalDate(nextMonthStart, -1) };
}

function getYearRange(year) {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function listPresetRanges(now) {
  const month = getLocalMonth(getLocalDate(now));
  const year = Number(month.slice(0, 4));
  return [
    { label: 'This month', ...getMonthRange(month) },
    { label: 'Last month', ...getMonthRange(addMonthsToLocalMonth(month, -1)) },
    { label: 'This year', ...getYearRange(year) },
    { label: 'Last year', ...getYearRange(year - 1) },
  ];
}

/** Reads `{ from, to, error? }`. One date gives an open range, and none gives this month. */
export function readReportRange(request, now) {
  const filters = readFilters(request);
  const { from, to } = filters.from || filters.to ? filters : listPresetRanges(now)[0];
  return { from, to, error: filters.error };
}
