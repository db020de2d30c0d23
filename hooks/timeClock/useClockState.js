import { addDaysToLocalDate, getAutoCloseTime, getInstant, getLocalDate } from '@respruce/rules';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { syncClockQueue } from '../../services/clockQueue';
import { buildClockState, getTimesheetQueryOptions } from '../../services/clockState';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { useSessionUser } from '../useSession';

// Time alone changes the state only at midnight and at auto-close, so nothing here ticks.
function getNextChangeMs(openShift, now) {
  const nextMidnight = getInstant(addDaysToLocalDate(getLocalDate(now), 1));
  return Math.min(nextMidnight, openShift ? getAutoCloseTime(openShift) : Infinity);
}

/**
 * Returns a query result whose `data` is the result of buildClockState: the server's state with
 * queued actions applied. `data` is undefined for a guest and until the first response.
 */
export function useClockState() {
  const userId = useSessionUser()?.id;
  const query = useQuery({ ...getTimesheetQueryOptions(userId), enabled: Boolean(userId) });
  const { data: timesheet, error, dataUpdatedAt, isFetching, refetch: refetchTimesheet } = query;
  const pendingEntries = useClockQueueStore((state) => state.pendingEntries);
  const [now, setNow] = useState(() => new Date());

  const data = useMemo(
    () => timesheet && buildClockState({ userId, timesheet, pendingEntries, now }),
    [userId, timesheet, pendingEntries, now],
  );

  useEffect(() => {
    if (!data) return undefined;
    const delayMs = Math.max(0, getNextChangeMs(data.openShift, now) - Date.now());
    const timer = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [data, now]);

  useEffect(() => focusManager.subscribe(() => setNow(new Date())), []);

  const refetch = useCallback(
    (options) => Promise.all([syncClockQueue(), refetchTimesheet(options)]),
    [refetchTimesheet],
  );
  return { data, error, dataUpdatedAt, isFetching, refetch };
}
