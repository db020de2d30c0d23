import { SIGN_IN_CODE_LENGTH } from '@respruce/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { FieldMessage, Text } from '../ui';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;
const WHOLE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);
const RULES = {
  validate: (code) => code.length === SIGN_IN_CODE_LENGTH || `Enter the ${LABEL} from the e-mail.`,
};

/** Pasted text may have spaces in the code, other numbers around it, or typed digits before it. */
function extractCode(text) {
  const [wholeCode] = text.match(WHOLE_CODE_PATTERN) ?? [];
  return wholeCode ?? text.replace(/\D/g, '').slice(-SIGN_IN_CODE_LENGTH);
}

/** The form field `code`, as a box for each digit. Calls `onComplete` when all are filled. */
export default function CodeField({ control, onComplete }) {
  const styles = useStyles(createStyles);
  const {
    field: { ref, value, onChange },
    fieldState,
    formState: { submitCount },
  } = useController({ control, name: 'code', rules: RULES });

  // The form validates on every change once submitted, but a half-typed code is not yet a mistake.
  const [submitCountAtEdit, setSubmitCountAtEdit] = useState(submitCount);
  const error = submitCount > submitCountAtEdit ? fieldState.error?.message : undefined;

  function handleChangeText(text) {
    // A seventh keystroke would shift the digits and spend an attempt on a wrong code.
    if (value.length === SIGN_IN_CODE_LENGTH && text.slice(0, -1) === value) return;
    const code = extractCode(text);
    setSubmitCountAtEdit(submitCount);
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index <= value.length && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderWidth: 2, borderColor: colors.error },
  // One input covers the boxes, for paste and autofill. iOS ignores touches below 0.01 opacity.
  input: { opacity: 0.02, color: 'transparent' },
});
