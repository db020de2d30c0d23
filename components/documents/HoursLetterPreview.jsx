import { formatCount, formatInstant, formatMinutes } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { DetailRow, EmptyState, ListSkeleton } from '../common';
import VolunteerIllustration from '../illustrations/VolunteerIllustration';
import { Card, IconTile, Notice, Text } from '../ui';

const EXCLUSION_REASONS = {
  open: 'still running',
  unreviewed: 'auto-closed, waiting for staff review',
  correction_pending: 'waiting for a decision on your correction',
};

function describeExcludedShift({ clockIn, reason }) {
  return `${formatInstant(clockIn, 'MMM d, yyyy')}: ${EXCLUSION_REASONS[reason]}`;
}

function TotalsCard({ netMinutes, shiftCount, roleTotals }) {
  return (
    <Card>
      <View style={styles.row}>
        <View accessible style={styles.label}>
          <Text variant="title">{formatMinutes(netMinutes)}</Text>
          <Text variant="caption" color="secondaryText">
            {`${formatCount(shiftCount, 'shift')} in your letter`}
          </Text>
        </View>
        <IconTile icon="file-certificate-outline" tint="copper" size={48} />
      </View>
      <Divider bold />
      {roleTotals.map((total) => (
        <DetailRow key={total.role} label={total.role} value={formatMinutes(total.netMinutes)} />
      ))}
    </Card>
  );
}

export default function HoursLetterPreview({ query: { data: preview, error, refetch } }) {
  if (error && !preview) {
    return (
      <Notice
        tint="error"
        title="We couldn't load your shifts"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!preview) return <ListSkeleton rowCount={3} />;

  const { excludedShifts, ...totals } = preview;
  return (
    <>
      {excludedShifts.length > 0 && (
        <Notice
          tint="warning"
          title={`${formatCount(excludedShifts.length, 'shift')} will be left out`}
          message={excludedShifts.map(describeExcludedShift).join('\n')}
        />
      )}
      {totals.shiftCount > 0 ? (
        <TotalsCard {...totals} />
      ) : (
        <EmptyState
          illustration={<VolunteerIllustration size={120} />}
          message="You have no confirmed shifts in these dates. Try a longer period."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
