import { formatDistance, formatEventTime, formatInstant } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';
import { DateTile } from '../common';
import { Text } from '../ui';

/** An event's date tile, title, time, distance and address. */
export default function EventSummary({ event }) {
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.summary, !isNarrow && styles.row]}>
      <View style={styles.leading}>
        <DateTile
          aria-hidden
          overline={formatInstant(event.startsAt, 'MMM')}
          day={formatInstant(event.startsAt, 'd')}
          tint={event.status === 'cancelled' ? 'neutral' : 'copper'}
        />
        {event.distanceMeters !== null && (
          <Text variant="captionBold" color="primary" align="center" maxFontSizeMultiplier={1.3}>
            {formatDistance(event.distanceMeters)}
          </Text>
        )}
      </View>
      <View style={[styles.text, !isNarrow && styles.rowText]}>
        <Text variant="heading">{event.title}</Text>
        <Text variant="captionBold">{formatEventTime(event)}</Text>
        <Text variant="caption" color="secondaryText">
          {event.address}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rowText: { flex: 1 },
  summary: { alignItems: 'flex-start', gap: spacing.md },
  leading: { gap: spacing.xs },
  text: { gap: 2 },
});
