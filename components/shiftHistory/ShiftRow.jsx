import { formatLocalDate, formatMinutes, formatShiftTimes } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { DateTile } from '../common';
import { SpringPressable, StatusPill, Text } from '../ui';

function formatDeduction({ grossMinutes, lunchMinutes }) {
  const lunchText = lunchMinutes > 0 ? `– ${formatMinutes(lunchMinutes)} lunch` : '· no lunch';
  return `${formatMinutes(grossMinutes)} ${lunchText}`;
}

function listStatuses(shift, hasPendingCorrection) {
  return [
    shift.status === 'open' && { tint: 'green', label: 'On shift' },
    shift.isPending && { tint: 'blue', label: 'Waiting to sync' },
    shift.needsReview && { tint: 'warning', label: 'Auto-closed · in review' },
    hasPendingCorrection && { tint: 'violet', label: 'Correction requested' },
  ].filter(Boolean);
}

export default function ShiftRow({ shift, hasPendingCorrection, onRequestCorrection }) {
  const hasEnded = shift.status !== 'open';
  const Container = onRequestCorrection ? SpringPressable : View;
  const containerProps = onRequestCorrection
    ? { accessibilityHint: 'Requests a correction', onPress: onRequestCorrection }
    : { accessible: true };

  return (
    <Container style={styles.row} {...containerProps}>
      <DateTile
        overline={formatLocalDate(shift.localDate, 'EEE')}
        day={formatLocalDate(shift.localDate, 'd')}
        tint={shift.needsReview ? 'warning' : 'green'}
      />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="label">{shift.role}</Text>
          {hasEnded && <Text variant="label">{formatMinutes(shift.netMinutes)}</Text>}
        </View>
        <Text variant="caption" color="secondaryText">
          {formatShiftTimes(shift)}
        </Text>
        {hasEnded && (
          <Text variant="caption" color="secondaryText">
            {formatDeduction(shift)}
          </Text>
        )}
        {listStatuses(shift, hasPendingCorrection).map((status) => (
          <StatusPill key={status.label} {...status} style={styles.status} />
        ))}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { alignSelf: 'flex-start', marginTop: 6 },
});
