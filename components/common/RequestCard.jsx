import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { Card, Icon, Text } from '../ui';

/** Summarizes a pickup or equipment request. With `onPress` it is a list row, and truncates text. */
export default function RequestCard({ leading, title, subtitle, statusPill, dateText, onPress }) {
  const maxLineCount = onPress ? 2 : undefined;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <Text variant="label" numberOfLines={maxLineCount}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        </View>
        {onPress && <Icon name="chevron-right" size={22} color="secondaryText" />}
      </View>
      <View style={styles.statusRow}>
        {statusPill}
        <Text variant="caption" color="secondaryText">
          {dateText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
