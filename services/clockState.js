import { summarizeTimesheet } from '@respruce/rules';
import { useClockQueueStore } from '../stores/clockQueueStore';
import { projectShifts } from '../utils/projectShifts';
import { getTimesheet } from './api/shifts';
import { getPrivateQueryKey, queryClient, saveQueryCache } from './queryCache';

export function getTimesheetQueryOptions(userId) {
  return {
    queryKey: getPrivateQueryKey(userId, 'timesheet'),
    queryFn: getTimesheet,
    // The watch, the lock screen and staff also change shifts.
    refetchOnWindowFocus: 'always',
    meta: { persist: true },
  };
}

/** Saves a shift that the server returned into the cached timesheet, in memory and in storage. */
export async function cacheShift(shift) {
  const { queryKey } = getTimesheetQueryOptions(shift.userId);
  // A response that is still in flight may predate this shift.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (timesheet) => {
    if (!timesheet) return undefined;
    const recentShifts = [shift, ...timesheet.recentShifts.filter(({ id }) => id !== shift.id)];
    recentShifts.sort((first, second) => Date.parse(second.clockIn) - Date.parse(first.clockIn));
    return { ...timesheet, recentShifts };
  });
  await saveQueryCache();
}

export function invalidateTimesheet(userId) {
  return queryClient.invalidateQueries({ queryKey: getTimesheetQueryOptions(userId).queryKey });
}

/**
 * Applies a user's queued actions to their timesheet. Returns the fields of both the timesheet and
 * summarizeTimesheet, plus `pendingActions`. A shift with a queued action has `isPending`.
 */
export function buildClockState({ userId, timesheet, pendingEntries, now }) {
  const pendingActions = pendingEntries
    .filter((entry) => entry.userId === userId)
    .map((entry) => entry.action);
  // earlierTotals already counts any shift before recentSince.
  const recentShifts = projectShifts(timesheet.recentShifts, pendingActions, now).filter(
    (shift) => shift.localDate >= timesheet.recentSince,
  );
  const projectedTimesheet = { ...timesheet, recentShifts };
  return { ...projectedTimesheet, ...summarizeTimesheet(projectedTimesheet, now), pendingActions };
}

/** Reads the clock state outside React. Returns undefined until a timesheet has been fetched. */
export function getClockState(userId) {
  const timesheet = queryClient.getQueryData(getTimesheetQueryOptions(userId).queryKey);
  const { pendingEntries } = useClockQueueStore.getState();
  return timesheet && buildClockState({ userId, timesheet, pendingEntries, now: new Date() });
}
