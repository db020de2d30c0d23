import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';

/** Lays children out in equal columns. A child with `flexGrow: 1` fills the height of its row. */
export default function Grid({ columnCount, children }) {
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
