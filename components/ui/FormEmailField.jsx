import { EMAIL_MAX_LENGTH } from '@respruce/rules';
import { EMAIL_RULES } from '../../utils/formRules';
import FormTextField from './FormTextField';

export default function FormEmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      icon="email-outline"
      rules={EMAIL_RULES}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={EMAIL_MAX_LENGTH}
      {...fieldProps}
    />
  );
}
