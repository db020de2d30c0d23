import {
  addDaysToLocalDate,
  addMonthsToLocalMonth,
  getInstant,
  getLocalDate,
  getLocalMonth,
  getWeekStart,
} from './calendar.js';

/** Converts the result of summarizeTimesheet at `now` to the shift fields of VolunteerSummary. */
export function buildSummaryHours({ openShift, weekMinutes, monthMinutes, allTimeMinutes }, now) {
  const today = getLocalDate(now);
  const nextWeekStart = addDaysToLocalDate(getWeekStart(today), 7);
  const nextMonthStart = `${addMonthsToLocalMonth(getLocalMonth(today), 1)}-01`;
  return {
    openShift: openShift
      ? { id: openShift.id, role: openShift.role, clockIn: openShift.clockIn }
      : null,
    week: { netMinutes: weekMinutes, endsAt: getInstant(nextWeekStart).toISOString() },
    month: { netMinutes: monthMinutes, endsAt: getInstant(nextMonthStart).toISOString() },
    allTimeNetMinutes: allTimeMinutes,
  };
}
