import { isValidEmail } from '@respruce/rules';
import { getErrorMessage } from './errorMessages';

/** Returns react-hook-form rules that reject empty or whitespace-only text with `message`. */
export function requireText(message) {
  return { validate: (value) => value.trim() !== '' || message };
}

export const EMAIL_RULES = {
  validate: (value) => isValidEmail(value) || getErrorMessage({ code: 'invalid_email' }),
};
