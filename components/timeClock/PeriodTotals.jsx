import { formatMinutes } from '@respruce/rules';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Card, Grid, Text } from '../ui';

function TotalTile({ label, minutes }) {
  return (
    <Card accessible aria-label={`${label}: ${formatMinutes(minutes)}`} style={styles.tile}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="heading">{formatMinutes(minutes)}</Text>
    </Card>
  );
}

export default function PeriodTotals({ clockState }) {
  return (
    <Grid columnCount={2}>
      <TotalTile label="This week" minutes={clockState.weekMinutes} />
      <TotalTile label="This month" minutes={clockState.monthMinutes} />
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.md, paddingHorizontal: 14 },
});
