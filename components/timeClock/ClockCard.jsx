import { CLOCK_ACTION_MAX_AGE_HOURS, formatInstant, HOUR_MS } from '@respruce/rules';
import { useState } from 'react';
import { useClockOut } from '../../hooks/timeClock/useClockActions';
import { Card, Notice } from '../ui';
import ClockInPanel from './ClockInPanel';
import OpenShiftPanel from './OpenShiftPanel';
import ShiftSummaryPanel from './ShiftSummaryPanel';

function formatSyncDeadline({ occurredAt }) {
  return formatInstant(
    Date.parse(occurredAt) + CLOCK_ACTION_MAX_AGE_HOURS * HOUR_MS,
    "EEEE 'at' h:mm a",
  );
}

export default function ClockCard({ clockState: { openShift, recentShifts, pendingActions } }) {
  const clockOut = useClockOut();
  const [endedShiftId, setEndedShiftId] = useState(null);
  const [latestShift] = recentShifts;

  function handleClockOut() {
    setEndedShiftId(openShift.id);
    clockOut();
  }

  function renderPanel() {
    if (openShift) return <OpenShiftPanel shift={openShift} onClockOut={handleClockOut} />;
    if (latestShift?.id === endedShiftId) {
      return <ShiftSummaryPanel shift={latestShift} onDone={() => setEndedShiftId(null)} />;
    }
    return <ClockInPanel latestShift={latestShift} />;
  }

  return (
    <Card>
      {renderPanel()}
      {pendingActions.length > 0 && (
        <Notice
          icon="cloud-sync-outline"
          title="Waiting to sync"
          message={`Saved on this phone. It syncs by itself if you're online by ${formatSyncDeadline(pendingActions[0])}.`}
        />
      )}
    </Card>
  );
}
