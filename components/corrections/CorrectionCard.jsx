import { buildShiftTimes, formatInstant, formatMinutes, formatShiftTimes } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../styles/theme';
import { StatusTimeline } from '../common';
import { Card, StatusPill, Text } from '../ui';

const STATUSES = {
  pending: {
    label: 'Pending',
    tint: 'warning',
    stepTitle: 'Waiting for our staff',
    stepState: 'upcoming',
  },
  approved: {
    label: 'Approved',
    tint: 'green',
    stepTitle: 'Your hours were updated',
    stepState: 'done',
  },
  declined: {
    label: 'Declined',
    tint: 'error',
    stepTitle: 'Your hours were not changed',
    stepState: 'stopped',
  },
};

function formatCaption(instant, note) {
  if (!instant) return undefined;
  const dateText = formatInstant(instant, 'MMM d');
  return note ? `${dateText} · “${note}”` : dateText;
}

export default function CorrectionCard({ correction }) {
  const { label, tint, stepTitle, stepState } = STATUSES[correction.status];
  const { netMinutes } = buildShiftTimes(correction.clockIn, correction.clockOut);
  const steps = [
    {
      title: 'You asked',
      state: 'done',
      caption: formatCaption(correction.createdAt, correction.reason),
    },
    {
      title: stepTitle,
      state: stepState,
      caption: formatCaption(correction.decidedAt, correction.decisionNote),
    },
  ];

  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <Text role="heading" variant="label">
            {formatInstant(correction.clockIn, 'EEE, MMM d, yyyy')}
          </Text>
          <StatusPill label={label} tint={tint} />
        </View>
        <Text variant="caption" color="secondaryText">
          {correction.role} · {formatShiftTimes(correction)}
        </Text>
        <Text variant="captionBold">{formatMinutes(netMinutes)} net</Text>
      </View>
      <Divider bold />
      <StatusTimeline steps={steps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
