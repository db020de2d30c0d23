import { formatMinutes, sumNetMinutesByRole } from '@respruce/rules';
import { QueryContent, Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import HistoryLinks from '../../components/shiftHistory/HistoryLinks';
import MonthPicker from '../../components/shiftHistory/MonthPicker';
import MonthSummaryCard from '../../components/shiftHistory/MonthSummaryCard';
import RoleTotalsCard from '../../components/shiftHistory/RoleTotalsCard';
import ShiftList from '../../components/shiftHistory/ShiftList';
import HoursSkeleton from '../../components/timeClock/HoursSkeleton';
import { useShiftHistory } from '../../hooks/timeClock/useShiftHistory';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { sizes } from '../../styles/theme';

function MonthContent({ month, shifts, allTimeTotals }) {
  const hasHours = allTimeTotals.length > 0;
  const listAndLinks = (
    <>
      <ShiftList shifts={shifts} />
      <HistoryLinks hasHours={hasHours} />
    </>
  );
  if (!hasHours) return listAndLinks;

  const charts = (
    <>
      <MonthSummaryCard month={month} shifts={shifts} />
      <RoleTotalsCard monthTotals={sumNetMinutesByRole(shifts)} allTimeTotals={allTimeTotals} />
    </>
  );
  return <TwoColumns primary={charts} secondary={listAndLinks} />;
}

export default function ShiftHistoryScreen() {
  const { clockState, month, setMonth, firstMonth, lastMonth, shiftsQuery } = useShiftHistory();
  useRefetchOnFocus(shiftsQuery);

  return (
    <Screen
      title="Shift history"
      subtitle={clockState && `${formatMinutes(clockState.allTimeMinutes)} all time`}
      headerContent={
        <MonthPicker
          month={month}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          onChange={setMonth}
        />
      }
    >
      <QueryContent
        query={shiftsQuery}
        skeleton={<HoursSkeleton />}
        maxWidth={sizes.wideContentWidth}
      >
        {(shifts) => (
          <ScreenScrollView maxWidth={sizes.wideContentWidth} onRefresh={shiftsQuery.refetch}>
            <MonthContent month={month} shifts={shifts} allTimeTotals={clockState.roleTotals} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
