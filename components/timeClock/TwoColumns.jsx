import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';

const MIN_SCREEN_WIDTH = 700;

/** Puts `secondary` beside `primary` on a wide screen, and under it otherwise. */
export default function TwoColumns({ primary, secondary }) {
  const isWide = useLayout().screenWidth >= MIN_SCREEN_WIDTH;
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{primary}</View>
      <View style={columnStyle}>{secondary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
