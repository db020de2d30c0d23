import { QueryContent, Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import AutoCloseNotice from '../../components/timeClock/AutoCloseNotice';
import ClockCard from '../../components/timeClock/ClockCard';
import HoursSkeleton from '../../components/timeClock/HoursSkeleton';
import PeriodTotals from '../../components/timeClock/PeriodTotals';
import RecentShifts from '../../components/timeClock/RecentShifts';
import RefusedShiftCard from '../../components/timeClock/RefusedShiftCard';
import VolunteerLinks from '../../components/timeClock/VolunteerLinks';
import { useClockState } from '../../hooks/timeClock/useClockState';
import { useRefusedShifts } from '../../hooks/timeClock/useRefusedShifts';
import { useLayout } from '../../hooks/useLayout';
import { useOrganization } from '../../hooks/useOrganization';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { sizes } from '../../styles/theme';

export default function TimeClockScreen() {
  const query = useClockState();
  const organizationQuery = useOrganization();
  const { isWide } = useLayout();
  const refusals = useRefusedShifts();
  const latestShift = query.data?.recentShifts[0];
  useRefetchOnFocus(query);

  return (
    <Screen title="Time clock" subtitle={organizationQuery.data?.warehouse?.name}>
      <QueryContent query={query} skeleton={<HoursSkeleton />} maxWidth={sizes.wideContentWidth}>
        {(clockState) => (
          <ScreenScrollView
            maxWidth={sizes.wideContentWidth}
            onRefresh={() => Promise.all([query.refetch(), organizationQuery.refetch()])}
          >
            <TwoColumns
              primary={
                <>
                  {refusals.map((refusal) => (
                    <RefusedShiftCard key={refusal.shiftId} refusal={refusal} />
                  ))}
                  {latestShift?.needsReview && refusals.length === 0 && (
                    <AutoCloseNotice shift={latestShift} />
                  )}
                  <ClockCard clockState={clockState} />
                </>
              }
              secondary={
                <>
                  <PeriodTotals clockState={clockState} />
                  <VolunteerLinks allTimeMinutes={clockState.allTimeMinutes} />
                  {isWide && <RecentShifts shifts={clockState.recentShifts} />}
                </>
              }
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
