// A timesheet is one user's recent shifts in full, plus totals by role for all earlier shifts.
import { getLocalDate, getLocalMonth, getWeekStart } from './calendar.js';

export function sumNetMinutes(entries) {
  return entries.reduce((total, entry) => total + entry.netMinutes, 0);
}

/** Leaves out shifts of 0 minutes, such as an open or a voided one. */
export function countWorkedShifts(shifts) {
  return shifts.filter((shift) => shift.netMinutes > 0).length;
}

/** Adds up shifts or role totals into `[{ role, netMinutes }]`, largest first. */
export function sumNetMinutesByRole(entries) {
  return [...new Set(entries.map((entry) => entry.role))]
    .map((role) => ({
      role,
      netMinutes: sumNetMinutes(entries.filter((entry) => entry.role === role)),
    }))
    .filter(({ netMinutes }) => netMinutes > 0)
    .sort((first, second) => second.netMinutes - first.netMinutes);
}

/** Returns the open shift and the net totals at `now`. An open shift adds nothing until it ends. */
export function summarizeTimesheet({ recentShifts, earlierTotals }, now) {
  const today = getLocalDate(now);
  const sumCurrentPeriod = (getPeriod) =>
    sumNetMinutes(recentShifts.filter((shift) => getPeriod(shift.localDate) === getPeriod(today)));
  const roleTotals = sumNetMinutesByRole([...earlierTotals, ...recentShifts]);

  return {
    openShift: recentShifts.find((shift) => shift.status === 'open') ?? null,
    weekMinutes: sumCurrentPeriod(getWeekStart),
    monthMinutes: sumCurrentPeriod(getLocalMonth),
    allTimeMinutes: sumNetMinutes(roleTotals),
    shiftCount: earlierTotals.reduce(
      (total, { shiftCount }) => total + shiftCount,
      countWorkedShifts(recentShifts),
    ),
    roleTotals,
  };
}
