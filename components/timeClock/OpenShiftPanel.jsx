import { LUNCH_MINUTES, LUNCH_THRESHOLD_MINUTES } from '@respruce/rules';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, StatusPill, Text } from '../ui';
import ShiftTimer from './ShiftTimer';

// Clock out appears where Clock in was, so the second half of a double tap would end the shift.
const DOUBLE_TAP_GUARD_MS = 800;

export default function OpenShiftPanel({ shift, onClockOut }) {
  const [hasJustStarted, setHasJustStarted] = useState(
    () => Date.now() - Date.parse(shift.clockIn) < DOUBLE_TAP_GUARD_MS,
  );

  useEffect(() => {
    const timer = setTimeout(() => setHasJustStarted(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <StatusPill label={`On shift · ${shift.role}`} style={styles.status} />
      <ShiftTimer shift={shift} />
      <Button
        variant="accent"
        icon="stop-circle-outline"
        label="Clock out"
        disabled={hasJustStarted}
        onPress={onClockOut}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {LUNCH_MINUTES} min lunch is deducted at {LUNCH_THRESHOLD_MINUTES / 60} hours
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center' },
});
