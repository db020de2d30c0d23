import { RECEIPT_MAX_QUANTITY } from '@respruce/rules';
import { TextInput, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { fontFamilies, radii, sizes } from '../../styles/theme';
import { IconButton } from '../ui';

/** `value` is the quantity as typed. */
export default function QuantityStepper({ ref, itemName, value, isInvalid, onChange, onBlur }) {
  const styles = useStyles(createStyles);
  const quantity = Number(value);
  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon="minus"
        label={`Fewer ${itemName}`}
        disabled={quantity <= 1}
        onPress={() => onChange(String(quantity - 1))}
      />
      <TextInput
        ref={ref}
        aria-label={`Quantity of ${itemName}`}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
        onBlur={onBlur}
        inputMode="numeric"
        maxLength={3}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={`More ${itemName}`}
        disabled={quantity >= RECEIPT_MAX_QUANTITY}
        onPress={() => onChange(String(quantity + 1))}
      />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.error },
  input: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    fontFamily: fontFamilies.bold,
    fontSize: 17,
  },
});
