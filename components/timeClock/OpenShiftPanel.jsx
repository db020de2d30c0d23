import { LUNCH_MINUTES, LUNCH_THRESHOLD_MINUTES } from '@respruce/rules';
import { StyleSheet } from 'react-native';
import { Button, StatusPill, Text } from '../ui';
import ShiftTimer from './ShiftTimer';

export default function OpenShiftPanel({ shift, onClockOut }) {
  return (
    <>
      <StatusPill label={`On shift · ${shift.role}`} style={styles.status} />
      <ShiftTimer shift={shift} />
      <Button variant="accent" icon="stop-circle-outline" label="Clock out" onPress={onClockOut} />
      <Text variant="caption" color="secondaryText" align="center">
        {LUNCH_MINUTES} min lunch is deducted at {LUNCH_THRESHOLD_MINUTES / 60} hours
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center' },
});
