import { getLocalDate, getLocalMonth } from '@respruce/rules';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { listShifts } from '../../services/api/shifts';
import { useNow } from '../useNow';
import { usePrivateQueryKey } from '../useSession';
import { useClockState } from './useClockState';

function findFirstMonth({ earlierTotals, recentShifts }, currentMonth) {
  const firstDate = earlierTotals[0]?.firstDate ?? recentShifts.at(-1)?.localDate;
  return firstDate ? getLocalMonth(firstDate) : currentMonth;
}

/**
 * Tracks the selected month. `shiftsQuery.data` is its shifts: a recent month comes from the clock
 * state, so that it includes queued actions, and an earlier one is fetched.
 */
export function useShiftHistory() {
  const currentMonth = getLocalMonth(getLocalDate(useNow()));
  const [month, setMonth] = useState(currentMonth);
  const clockQuery = useClockState();
  const { data: clockState, refetch: refetchClockState } = clockQuery;
  const isEarlierMonth = Boolean(clockState) && month < getLocalMonth(clockState.recentSince);

  const monthQuery = useQuery({
    queryKey: usePrivateQueryKey('shifts', month),
    queryFn: () => listShifts(month),
    enabled: isEarlierMonth,
    meta: { persist: true },
  });
  const { refetch: refetchMonth } = monthQuery;
  const refetch = useCallback(
    (options) => Promise.all([refetchClockState(options), isEarlierMonth && refetchMonth(options)]),
    [refetchClockState, refetchMonth, isEarlierMonth],
  );

  const { error, dataUpdatedAt, isFetching } = isEarlierMonth ? monthQuery : clockQuery;
  const data = isEarlierMonth
    ? monthQuery.data
    : clockState?.recentShifts.filter((shift) => getLocalMonth(shift.localDate) === month);

  return {
    clockState,
    month,
    setMonth,
    firstMonth: clockState ? findFirstMonth(clockState, currentMonth) : currentMonth,
    lastMonth: currentMonth,
    shiftsQuery: { data, error, dataUpdatedAt, isFetching, refetch },
  };
}
