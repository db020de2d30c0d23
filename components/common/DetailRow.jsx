import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { Text } from '../ui';

/** A label with its value at the end of the row. `isTotal` emphasizes both. */
export default function DetailRow({ label, value, isTotal = false }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text
        variant={isTotal ? 'label' : 'body'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'label'}
        color={isTotal ? 'primary' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
