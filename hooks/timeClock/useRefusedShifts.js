import { useClockQueueStore } from '../../stores/clockQueueStore';
import { useSessionUser } from '../useSession';

/**
 * Returns the user's refused actions, grouped by shift, as `{ shiftId, code, role?, clockIn?,
 * clockOut? }`. `code` is the first refusal, which is the cause of any later one.
 */
export function useRefusedShifts() {
  const userId = useSessionUser()?.id;
  const refusedEntries = useClockQueueStore((state) => state.refusedEntries);

  const refusalsByShiftId = new Map();
  for (const { action, code } of refusedEntries.filter((entry) => entry.userId === userId)) {
    const { shiftId, type, role, occurredAt } = action;
    const fields = type === 'clock_in' ? { role, clockIn: occurredAt } : { clockOut: occurredAt };
    refusalsByShiftId.set(shiftId, { shiftId, code, ...fields, ...refusalsByShiftId.get(shiftId) });
  }
  return [...refusalsByShiftId.values()];
}
