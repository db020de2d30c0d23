import { PASSWORD_MAX_LENGTH } from '@respruce/rules';
import { useState } from 'react';
import { FormTextField, IconButton } from '../ui';

const REQUIRED_RULES = { required: 'Enter your password.' };

export default function PasswordField({ label, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={label}
      icon="lock-outline"
      rules={REQUIRED_RULES}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={PASSWORD_MAX_LENGTH}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
