import { isValidEmail, normalizeEmail } from '@respruce/rules';
import { INVALID_EMAIL, Problem } from '../../http/problems.js';

/** Returns `email` normalized, or throws invalid_email. */
export function parseEmail(email) {
  if (!isValidEmail(email)) throw new Problem(INVALID_EMAIL, 'email must be one e-mail address');
  return normalizeEmail(email);
}
