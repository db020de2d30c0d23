import { DAY_MS, HOUR_MS } from '@respruce/rules';
import { generateToken, hashToken } from '../../secrets.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

// last_used_at is written at most this often, so that most requests only read.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** @param {'password' | 'code'} [signInMethod] */
export async function createSessionToken({ database, clock }, userId, signInMethod = 'password') {
  const token = generateToken();
  const now = clock.now();
  await database('sessions').insert({
    tokenHash: hashToken(token),
    userId,
    signInMethod,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** Returns the current user row for a live session token, and extends the session. */
export async function findSessionUser({ database, clock }, token) {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const row = await database('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash, deletedAt: null })
    .where('lastUsedAt', '>', new Date(now - SESSION_IDLE_TIMEOUT_MS))
    .first('users.*', 'lastUsedAt');
  if (!row) return undefined;

  const { lastUsedAt, ...user } = row;
  if (now - lastUsedAt > LAST_USED_RESOLUTION_MS) {
    await database('sessions').where({ tokenHash }).update({ lastUsedAt: now });
  }
  return user;
}

export function findSession({ database }, token) {
  return database('sessions')
    .where({ tokenHash: hashToken(token) })
    .first();
}

export function revokeSession({ database }, token) {
  return database('sessions')
    .where({ tokenHash: hashToken(token) })
    .delete();
}

export function revokeUserSessions({ database }, userId, { exceptToken } = {}) {
  const query = database('sessions').where({ userId });
  if (exceptToken) query.whereNot({ tokenHash: hashToken(exceptToken) });
  return query.delete();
}

export function deleteExpiredSessions({ database, clock }) {
  return database('sessions')
    .where('lastUsedAt', '<=', new Date(clock.now() - SESSION_IDLE_TIMEOUT_MS))
    .delete();
}
