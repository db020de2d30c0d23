import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/theme';
import { RowGroup, Skeleton } from '../ui';

export default function ListSkeleton({ rowCount = 5 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radii.input} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
