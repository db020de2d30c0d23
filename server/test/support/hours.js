export function buildWeeklyHours(open, close, weekdays = [0, 1, 2, 3, 4, 5, 6]) {
  return weekdays.map((weekday) => ({ weekday, open, close }));
}
