import { normalizeEmail } from '@respruce/rules';
import { Problem } from '../../http/problems.js';
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimits.js';
import { parseEmail } from '../accounts/parseEmail.js';
import { findUserByEmail } from '../accounts/queries.js';
import { redeemSignInCode } from './codes.js';
import { enqueueSignInCode } from './jobs.js';
import { matchesPassword } from './passwords.js';
import { INVALID_CREDENTIALS } from './problems.js';

const IP_ADDRESS_LIMIT = { name: 'sign_in_requests_per_ip', maxCount: 2000, windowSeconds: 3600 };
const CODE_REQUEST_LIMIT = { name: 'codes_per_email', maxCount: 5, windowSeconds: 900 };
// Each method has its own count, so that guessing at a password cannot lock out sign-in by code.
const PASSWORD_ATTEMPT_LIMIT = { name: 'passwords_per_email', maxCount: 10, windowSeconds: 900 };
const CODE_ATTEMPT_LIMIT = { name: 'code_attempts_per_email', maxCount: 20, windowSeconds: 21_600 };

/** Queues a code for `email`. It behaves the same whether or not the address has an account. */
export async function requestSignInCode(context, { email, ipAddress }) {
  const normalizedEmail = parseEmail(email);
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, normalizedEmail);
  await enqueueSignInCode(context, normalizedEmail);
}

/**
 * Returns the user whose `code`, or else `password`, this is, or undefined. Call it outside a
 * transaction, since a rollback would undo the attempt counts.
 */
export async function findUserByCredentials(context, { email, password = '', code, ipAddress }) {
  const normalizedEmail = normalizeEmail(email);
  const attemptLimit = code ? CODE_ATTEMPT_LIMIT : PASSWORD_ATTEMPT_LIMIT;
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(context, attemptLimit, normalizedEmail);

  const user = await findUserByEmail(context, normalizedEmail);
  const isMatch = code
    ? await redeemSignInCode(context, normalizedEmail, code)
    : await matchesPassword(user?.passwordHash, password);
  if (!isMatch) return undefined;

  await resetRateLimit(context, attemptLimit, normalizedEmail);
  if (code) await resetRateLimit(context, CODE_REQUEST_LIMIT, normalizedEmail);
  return user;
}

/** Like `findUserByCredentials`, but throws invalid_credentials when there is no match. */
export async function verifyCredentials(context, credentials) {
  const user = await findUserByCredentials(context, credentials);
  if (!user) {
    throw new Problem(INVALID_CREDENTIALS, 'email and password or code do not match an account');
  }
  return user;
}
