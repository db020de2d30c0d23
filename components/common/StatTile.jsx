import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Text } from '../ui';

/** A count over its label; a dash while `value` is undefined. `isCompact` fits it inside a card. */
export default function StatTile({ label, value, tint = 'green', isCompact = false }) {
  const { fill, text } = useAppTheme().tints[tint];
  const align = isCompact ? 'center' : undefined;
  return (
    <View
      accessible
      style={[isCompact ? styles.compactTile : styles.tile, { backgroundColor: fill }]}
    >
      <Text
        variant={isCompact ? 'heading' : 'title'}
        color={text}
        align={align}
        maxFontSizeMultiplier={1.4}
      >
        {value?.toLocaleString('en-US') ?? '–'}
      </Text>
      <Text variant="caption" color={text} align={align}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 136, gap: 2, padding: spacing.lg, borderRadius: radii.card },
  compactTile: { flex: 1, paddingVertical: 10, borderRadius: radii.input },
});
