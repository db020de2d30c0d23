import { useNavigation } from '@react-navigation/native';
import { formatPickupDate, getLocalDate } from '@respruce/rules';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { StatusTimeline } from '../common';
import { Button } from '../ui';

function ReceiptButton({ receiptId }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      isCompact
      icon="receipt-text-outline"
      label="View receipt"
      onPress={() => navigation.navigate('ReceiptDetail', { id: receiptId })}
      style={styles.content}
    />
  );
}

function getSchedulingStep({ scheduledDate, scheduleNote }) {
  if (!scheduledDate) {
    return {
      title: 'We confirm a date',
      state: 'upcoming',
      caption: 'Our staff look at your photos and plan a route.',
    };
  }
  const caption = [formatPickupDate(scheduledDate), scheduleNote].filter(Boolean).join('\n');
  return { title: 'Date confirmed', state: 'done', caption };
}

function getCollectionStep({ completedDate, receiptId }) {
  if (!completedDate) {
    return {
      title: 'We collect',
      state: 'upcoming',
      caption: 'Our crew lists each item for your receipt.',
    };
  }
  const date = formatPickupDate(completedDate);
  return {
    title: 'Collected',
    state: 'done',
    caption: receiptId ? date : `${date}\nFor a tax receipt, give our staff your name and e-mail.`,
    content: receiptId && <ReceiptButton receiptId={receiptId} />,
  };
}

function listSteps(pickup) {
  const requestStep = {
    title: 'Request sent',
    state: 'done',
    caption: formatPickupDate(getLocalDate(pickup.createdAt)),
  };
  if (pickup.status === 'declined') {
    return [
      requestStep,
      { title: "We can't collect this", state: 'stopped', caption: pickup.declineReason },
    ];
  }
  // Staff may complete a pickup that they arranged by phone and never scheduled.
  const isSchedulingSkipped = pickup.status === 'completed' && !pickup.scheduledDate;
  return [
    requestStep,
    !isSchedulingSkipped && getSchedulingStep(pickup),
    getCollectionStep(pickup),
  ].filter(Boolean);
}

export default function PickupTimeline({ pickup }) {
  return <StatusTimeline steps={listSteps(pickup)} />;
}

const styles = StyleSheet.create({
  content: { marginTop: spacing.sm },
});
