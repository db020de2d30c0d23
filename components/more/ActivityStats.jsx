import { StyleSheet, View } from 'react-native';
import { useReceiptTotals } from '../../hooks/receipts/useReceipts';
import { useClockState } from '../../hooks/timeClock/useClockState';
import { spacing } from '../../styles/theme';
import { StatTile } from '../common';

export default function ActivityStats() {
  const { data: receiptTotals } = useReceiptTotals();
  const { data: clockState } = useClockState();
  const stats = [
    { label: 'Hours', value: clockState && Math.floor(clockState.allTimeMinutes / 60) },
    { label: 'Shifts', value: clockState?.shiftCount },
    {
      label: 'Items given',
      value: receiptTotals?.reduce((sum, total) => sum + total.itemCount, 0),
    },
  ];

  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatTile key={stat.label} isCompact {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
