import { Problem } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { enqueueMessage } from '../../mail/jobs.js';
import { SIGN_IN_CODE_LIFETIME_MS } from '../sessions/codes.js';
import { hashPassword } from '../sessions/passwords.js';
import { findUserByCredentials } from '../sessions/service.js';
import { findSession, revokeUserSessions } from '../sessions/tokens.js';
import { buildPasswordChangedMessage } from './messages.js';
import { CONFIRMATION_FAILED, CONFIRMATION_REQUIRED } from './problems.js';
import { updateUser } from './queries.js';
import { runWithLockedUser } from './service.js';

const CHANGE_LIMIT = { name: 'password_changes_per_user', maxCount: 10, windowSeconds: 3600 };

async function assertRecentCodeSignIn(context, sessionToken) {
  const session = await findSession(context, sessionToken);
  const isRecentCodeSignIn =
    session?.signInMethod === 'code' &&
    context.clock.now() - session.createdAt < SIGN_IN_CODE_LIFETIME_MS;
  if (!isRecentCodeSignIn) {
    throw new Problem(CONFIRMATION_REQUIRED, 'currentPassword or code is required');
  }
}

async function assertCredentials(context, credentials) {
  if (!(await findUserByCredentials(context, credentials))) {
    throw new Problem(CONFIRMATION_FAILED, 'currentPassword or code does not match the account');
  }
}

/** A session token alone is not enough, so a borrowed phone cannot be used to take the account. */
export async function setPassword(context, { user, sessionToken, ipAddress }, body) {
  const { newPassword, currentPassword: password, code } = body;
  if (password || code) {
    await assertCredentials(context, { email: user.email, password, code, ipAddress });
  } else {
    await assertRecentCodeSignIn(context, sessionToken);
  }
  await consumeRateLimit(context, CHANGE_LIMIT, user.id);

  const passwordHash = await hashPassword(newPassword);
  return runWithLockedUser(context, user.id, async (transaction) => {
    await revokeUserSessions(transaction, user.id, { exceptToken: sessionToken });
    await enqueueMessage(transaction, buildPasswordChangedMessage(user));
    return updateUser(transaction, { id: user.id }, { passwordHash });
  });
}
