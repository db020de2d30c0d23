import { formatInstant } from '@respruce/rules';
import { StyleSheet } from 'react-native';
import { useEventReminder } from '../../hooks/events/useEventReminder';
import { useOpenDirections } from '../../hooks/useOpenUrl';
import { getEventPhase, getReminderTime } from '../../utils/events';
import { Button, ButtonRow, Card, Notice, StatusPill, Text } from '../ui';
import EventSummary from './EventSummary';

const PILLS_BY_PHASE = {
  imminent: { label: 'Starts in less than 24 hours', tint: 'warning' },
  in_progress: { label: 'Happening now', tint: 'green' },
  cancelled: { label: 'Canceled', tint: 'error' },
};

function EventActions({ event, canRemind }) {
  const openDirections = useOpenDirections();
  const { isOn, isBlocked, toggleReminder, openSettings } = useEventReminder(event);
  return (
    <>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="navigation-variant-outline"
          label="Directions"
          aria-label={`Directions to ${event.title}`}
          onPress={() => openDirections(event)}
        />
        {canRemind && (
          <Button
            isCompact
            role="switch"
            aria-checked={isOn}
            aria-label={`Remind me about ${event.title}`}
            variant={isOn ? 'primary' : 'secondary'}
            icon={isOn ? 'bell-check' : 'bell-outline'}
            label={isOn ? 'Reminder on' : 'Remind me'}
            onPress={toggleReminder}
          />
        )}
      </ButtonRow>
      {canRemind && isOn && (
        <Text aria-live="polite" variant="caption" color="secondaryText" align="center">
          {`We'll remind you ${formatInstant(getReminderTime(event), "EEE, MMM d 'at' h:mm a")}`}
        </Text>
      )}
      {canRemind && isBlocked && (
        <Notice
          tint="warning"
          icon="bell-off-outline"
          title="Notifications are off"
          message="Turn them on to get a reminder the day before."
          action={{ label: 'Open system settings', onPress: openSettings }}
        />
      )}
    </>
  );
}

export default function EventCard({ event, now }) {
  const phase = getEventPhase(event, now);
  const isCancelled = phase === 'cancelled';
  return (
    <Card>
      <EventSummary event={event} />
      {phase !== 'upcoming' && <StatusPill {...PILLS_BY_PHASE[phase]} style={styles.pill} />}
      {!isCancelled && Boolean(event.description) && (
        <Text variant="caption">{event.description}</Text>
      )}
      {!isCancelled && <EventActions event={event} canRemind={phase === 'upcoming'} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
});
