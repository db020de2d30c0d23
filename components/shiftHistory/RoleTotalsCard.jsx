import { formatMinutes, sumNetMinutes } from '@respruce/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Card, ChipGroup, Text } from '../ui';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'allTime', label: 'All time' },
];

/** Both props are `[{ role, netMinutes }]`. */
export default function RoleTotalsCard({ monthTotals, allTimeTotals }) {
  const { colors, tints } = useAppTheme();
  const styles = useStyles(createStyles);
  const [period, setPeriod] = useState('month');
  const roleTotals = period === 'month' ? monthTotals : allTimeTotals;
  const periodMinutes = sumNetMinutes(roleTotals);

  // A role keeps the color of its all-time rank in every month.
  function getRoleColor(role) {
    const barColors = [
      colors.primary,
      colors.accent,
      tints.blue.text,
      tints.violet.text,
      colors.star,
    ];
    const rank = Math.max(
      0,
      allTimeTotals.findIndex((total) => total.role === role),
    );
    return barColors[rank % barColors.length];
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="label">
          Hours by role
        </Text>
        <ChipGroup label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
      {roleTotals.length === 0 && (
        <Text variant="caption" color="secondaryText">
          No hours to show for this period.
        </Text>
      )}
      {roleTotals.map(({ role, netMinutes }) => (
        <View key={role} accessible aria-label={`${role}: ${formatMinutes(netMinutes)}`}>
          <View style={styles.row}>
            <Text variant="caption" color="secondaryText">
              {role}
            </Text>
            <Text variant="captionBold">{formatMinutes(netMinutes)}</Text>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * netMinutes) / periodMinutes}%`,
                  backgroundColor: getRoleColor(role),
                },
              ]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  track: { marginTop: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill },
});
