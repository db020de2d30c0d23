import { StyleSheet, View } from 'react-native';
import { useReceiptTotals } from '../../hooks/receipts/useReceipts';
import { useShiftTotals } from '../../hooks/timeClock/useShiftTotals';
import { spacing } from '../../styles/theme';
import { StatTile } from '../common';

export default function ActivityStats() {
  const { data: receiptTotals } = useReceiptTotals();
  const { data: shiftTotals } = useShiftTotals();
  const stats = [
    { label: 'Hours', value: shiftTotals && Math.floor(shiftTotals.allTimeMinutes / 60) },
    { label: 'Shifts', value: shiftTotals?.shiftCount },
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
