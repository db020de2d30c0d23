import { addDaysToLocalDate, getLocalMonth, getWeekStart, sumNetMinutes } from '@respruce/rules';

function listMonthDates(month) {
  const dates = [];
  let date = `${month}-01`;
  while (getLocalMonth(date) === month) {
    dates.push(date);
    date = addDaysToLocalDate(date, 1);
  }
  return dates;
}

function getDayOfMonth(localDate) {
  return Number(localDate.slice(-2));
}

/** Splits a month at each Sunday and returns `[{ firstDay, lastDay, netMinutes }]`. */
export function sumNetMinutesByWeek(month, monthShifts) {
  const monthDates = listMonthDates(month);
  const weekStarts = [...new Set(monthDates.map(getWeekStart))];
  return weekStarts.map((weekStart) => {
    const weekEnd = addDaysToLocalDate(weekStart, 6);
    const isInWeek = (localDate) => localDate >= weekStart && localDate <= weekEnd;
    const weekDates = monthDates.filter(isInWeek);
    return {
      firstDay: getDayOfMonth(weekDates[0]),
      lastDay: getDayOfMonth(weekDates.at(-1)),
      netMinutes: sumNetMinutes(monthShifts.filter((shift) => isInWeek(shift.localDate))),
    };
  });
}
