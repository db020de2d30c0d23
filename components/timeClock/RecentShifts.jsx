import ShiftList from '../shiftHistory/ShiftList';
import { SectionTitle } from '../ui';

const MAX_SHIFT_COUNT = 3;

/** Lists the latest ended shifts, or nothing when there are none. `shifts` is newest first. */
export default function RecentShifts({ shifts }) {
  const endedShifts = shifts.filter((shift) => shift.status !== 'open');
  if (endedShifts.length === 0) return null;
  return (
    <>
      <SectionTitle>Recent shifts</SectionTitle>
      <ShiftList shifts={endedShifts.slice(0, MAX_SHIFT_COUNT)} />
    </>
  );
}
