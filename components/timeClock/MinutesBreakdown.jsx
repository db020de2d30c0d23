import { formatMinutes } from '@respruce/rules';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Text } from '../ui';

function BreakdownRow({ label, value, isTotal = false }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant={isTotal ? 'label' : 'body'} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'label'} color={isTotal ? 'primary' : 'text'}>
        {value}
      </Text>
    </View>
  );
}

export default function MinutesBreakdown({ minutes: { grossMinutes, lunchMinutes, netMinutes } }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.breakdown}>
      <BreakdownRow label="Gross time" value={formatMinutes(grossMinutes)} />
      <BreakdownRow
        label="Lunch deduction"
        value={lunchMinutes > 0 ? formatMinutes(lunchMinutes) : 'None'}
      />
      <Divider bold />
      <BreakdownRow isTotal label="Net time" value={formatMinutes(netMinutes)} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  breakdown: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
