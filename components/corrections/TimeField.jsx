import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { maskClockText } from '../../utils/clockTime';
import { ChipGroup, TextField } from '../ui';

const PERIOD_OPTIONS = ['AM', 'PM'].map((period) => ({ value: period, label: period }));

/** A 12-hour time, bound to the react-hook-form field `name` as `{ text, period }`. */
export default function TimeField({ control, name, rules, label }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      label={label}
      placeholder="9:30"
      inputMode="numeric"
      autoComplete="off"
      selectTextOnFocus
      value={value.text}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange({ ...value, text: maskClockText(text) })}
      onBlur={onBlur}
      trailing={
        <View style={styles.periods}>
          <ChipGroup
            label={`${label}, AM or PM`}
            options={PERIOD_OPTIONS}
            value={value.period}
            onChange={(period) => onChange({ ...value, period })}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  periods: { paddingRight: spacing.sm },
});
