import { formatMinutes } from '@respruce/rules';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { DetailRow } from '../common';

export default function MinutesBreakdown({ minutes: { grossMinutes, lunchMinutes, netMinutes } }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.breakdown}>
      <DetailRow label="Gross time" value={formatMinutes(grossMinutes)} />
      <DetailRow
        label="Lunch deduction"
        value={lunchMinutes > 0 ? formatMinutes(lunchMinutes) : 'None'}
      />
      <Divider bold />
      <DetailRow isTotal label="Net time" value={formatMinutes(netMinutes)} />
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
});
