import { formatShiftTimes } from '@respruce/rules';
import { View } from 'react-native';
import { SuccessMark } from '../common';
import { Button, Text } from '../ui';
import MinutesBreakdown from './MinutesBreakdown';

export default function ShiftSummaryPanel({ shift, onDone }) {
  return (
    <>
      <SuccessMark />
      <View aria-live="polite">
        <Text role="heading" variant="title" align="center">
          Shift complete
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {shift.role} · {formatShiftTimes(shift)}
        </Text>
      </View>
      <MinutesBreakdown minutes={shift} />
      <Button variant="secondary" label="Done" onPress={onDone} />
    </>
  );
}
