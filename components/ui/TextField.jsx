import { useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import FieldMessage from './FieldMessage';
import Icon from './Icon';

/** `trailing` is a control at the end of the field, such as an IconButton. */
export default function TextField({
  label,
  icon,
  trailing,
  error,
  hint,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} size={22} color="secondaryText" style={styles.icon} />}
        <TextInput
          label={label}
          aria-label={label}
          error={Boolean(error)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          underlineStyle={styles.underline}
          style={styles.input}
          contentStyle={inputProps.multiline && styles.multilineContent}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    padding: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { padding: 0, borderWidth: 2, borderColor: colors.error },
  icon: {
    alignSelf: 'flex-start',
    marginTop: 17,
    marginLeft: spacing.md,
    marginRight: -spacing.xs,
  },
  input: { flex: 1, minWidth: 0, backgroundColor: 'transparent' },
  multilineContent: { minHeight: 104 },
  underline: { display: 'none' },
});
