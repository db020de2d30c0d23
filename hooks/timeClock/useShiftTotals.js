import { useClockState } from './useClockState';

/**
 * Returns a query result whose `data` is `{ weekMinutes, monthMinutes, allTimeMinutes, shiftCount }`,
 * including shifts that wait to sync. It makes no request for a guest.
 */
export function useShiftTotals() {
  const query = useClockState();
  if (!query.data) return query;
  const { weekMinutes, monthMinutes, allTimeMinutes, shiftCount } = query.data;
  return { ...query, data: { weekMinutes, monthMinutes, allTimeMinutes, shiftCount } };
}
