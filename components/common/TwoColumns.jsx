import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';

/**
 * Puts `secondary` beside `primary` on a wide screen, and under it otherwise. `widthRatio` is the
 * width of the primary column divided by that of the secondary one. Without `secondary`,
 * `primary` takes the full width.
 */
export default function TwoColumns({ primary, secondary, widthRatio = 1 }) {
  const { isWide } = useLayout();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && { flex: widthRatio }]}>{primary}</View>
      {secondary && (
        <View style={[styles.stack, isWide && styles.secondaryColumn]}>{secondary}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  secondaryColumn: { flex: 1 },
});
