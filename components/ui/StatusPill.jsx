import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import Text from './Text';

export default function StatusPill({ label, tint = 'green', hasDot = true, style }) {
  const { fill, text } = useAppTheme().tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: text }]} />}
      <Text variant="captionBold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.card,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1, fontSize: 12.5 },
});
