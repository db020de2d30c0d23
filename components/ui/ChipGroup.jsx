import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import Chip from './Chip';

/** A single choice among `options`, which are `[{ value, label }]`. */
export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
