import { addDaysToLocalDate, getLocalMonth, getWeekStart, sumNetMinutes } from '@respruce/rules';

/** Splits a month at each Sunday and returns `[{ firstDay, lastDay, netMinutes }]`. */
export function sumNetMinutesByWeek(month, monthShifts) {
  const daysByWeekStart = new Map();
  for (
    let date = `${month}-01`;
    getLocalMonth(date) === month;
    date = addDaysToLocalDate(date, 1)
  ) {
    const weekStart = getWeekStart(date);
    daysByWeekStart.set(weekStart, [
      ...(daysByWeekStart.get(weekStart) ?? []),
      Number(date.slice(8)),
    ]);
  }
  return [...daysByWeekStart].map(([weekStart, days]) => ({
    firstDay: Math.min(...days),
    lastDay: Math.max(...days),
    netMinutes: sumNetMinutes(
      monthShifts.filter((shift) => getWeekStart(shift.localDate) === weekStart),
    ),
  }));
}
