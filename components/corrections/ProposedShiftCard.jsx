import { calculateShiftMinutes, getLocalDate } from '@respruce/rules';
import MinutesBreakdown from '../timeClock/MinutesBreakdown';
import { Card, Notice, Text } from '../ui';

export default function ProposedShiftCard({ times: { clockIn, clockOut } }) {
  return (
    <Card>
      <Text variant="label">If approved, this shift counts as</Text>
      <MinutesBreakdown minutes={calculateShiftMinutes(clockIn, clockOut)} />
      {getLocalDate(clockIn) !== getLocalDate(clockOut) && (
        <Notice tint="warning" message="This shift ends on the next day. Check AM and PM." />
      )}
    </Card>
  );
}
