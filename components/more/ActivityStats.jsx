import { View } from 'react-native';
import { useShiftTotals } from '../../hooks/timeClock/useShiftTotals';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Text } from '../ui';

export default function ActivityStats({ receiptTotals }) {
  const color = useAppTheme().tints.green.text;
  const styles = useStyles(createStyles);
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
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.tile}>
          <Text variant="heading" color={color}>
            {value?.toLocaleString('en-US') ?? '–'}
          </Text>
          <Text variant="caption" color={color} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ tints }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: tints.green.fill,
  },
});
