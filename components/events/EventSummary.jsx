import { formatDistance, formatEventTime, formatInstant } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Text } from '../ui';

/** An event's date tile, title, time, distance and address. */
export default function EventSummary({ event }) {
  const tint = useAppTheme().tints[event.status === 'cancelled' ? 'neutral' : 'copper'];
  return (
    <View style={styles.summary}>
      <View style={styles.leading}>
        <View aria-hidden style={[styles.dateTile, { backgroundColor: tint.fill }]}>
          <Text variant="overline" color={tint.text} maxFontSizeMultiplier={1.3}>
            {formatInstant(event.startsAt, 'MMM')}
          </Text>
          <Text variant="title" color={tint.text} maxFontSizeMultiplier={1.3}>
            {formatInstant(event.startsAt, 'd')}
          </Text>
        </View>
        {event.distanceMeters !== null && (
          <Text variant="captionBold" color="primary" align="center" maxFontSizeMultiplier={1.3}>
            {formatDistance(event.distanceMeters)}
          </Text>
        )}
      </View>
      <View style={styles.text}>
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
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  leading: { gap: spacing.xs },
  dateTile: {
    minWidth: 56,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
});
