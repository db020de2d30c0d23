import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/theme';
import { Card, Text } from '../ui';
import CoverImage from './CoverImage';

/** A pressable card with a wide picture above its text. `overlay` is drawn on the picture. */
export default function CoverCard({ coverUrl, overlay, overline, title, summary, style, onPress }) {
  return (
    <Card aria-label={`${title}, ${overline}`} onPress={onPress} style={[styles.card, style]}>
      <CoverImage url={coverUrl} style={styles.cover}>
        {overlay}
      </CoverImage>
      <View style={styles.text}>
        <Text variant="overline" color="primary">
          {overline}
        </Text>
        <Text variant="heading">{title}</Text>
        {Boolean(summary) && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  cover: { borderTopLeftRadius: radii.card - 1, borderTopRightRadius: radii.card - 1 },
  text: { gap: spacing.xs, padding: spacing.lg },
});
