import { createHmac, randomInt } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@respruce/rules';

export const SIGN_IN_CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

// An unkeyed hash of six digits could be reversed from a database dump by trying every value.
function hashCode({ config }, email, code) {
  return createHmac('sha256', config.sessionSecret).update(`${email} ${code}`).digest('hex');
}

/** Replaces the user's sign-in code with a new one, and returns it. Only its hash is stored. */
export async function issueSignInCode(context, user) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await context
    .database('signInCodes')
    .insert({
      userId: user.id,
      codeHash: hashCode(context, user.email, code),
      attemptCount: 0,
      expiresAt: new Date(context.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MS),
    })
    .onConflict('userId')
    .merge();
  return code;
}

/** Counts one attempt, and returns whether `code` is the live code of `email`. A match deletes it. */
export async function redeemSignInCode(context, email, code) {
  const { database, clock } = context;
  const selectCode = () =>
    database('signInCodes').whereIn('userId', database('users').where({ email }).select('id'));

  const liveCodeCount = await selectCode()
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.now())
    .increment('attemptCount');
  if (liveCodeCount === 0) return false;

  const deletedCount = await selectCode()
    .where({ codeHash: hashCode(context, email, code) })
    .delete();
  return deletedCount === 1;
}

export function deleteSignInCode({ database }, userId) {
  return database('signInCodes').where({ userId }).delete();
}

export function deleteExpiredSignInCodes({ database, clock }) {
  return database('signInCodes').where('expiresAt', '<=', clock.now()).delete();
}
