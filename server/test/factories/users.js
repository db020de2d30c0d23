import { randomUUID } from 'node:crypto';
import { findUser } from '../../src/features/accounts/queries.js';
import { serializeUser } from '../../src/features/accounts/serializeUser.js';
import { generateBadgeCode } from '../../src/features/badges/codes.js';
import { setBadgePhoto } from '../../src/features/badges/photos.js';
import { hashPassword } from '../../src/features/sessions/passwords.js';
import { createSessionToken } from '../../src/features/sessions/tokens.js';
import { generateToken } from '../../src/secrets.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { insertRow } from '../support/insertRow.js';

export { closeAccount, replaceBadge } from '../../src/features/accounts/service.js';
export { createSessionToken };

/** `overrides` holds column values, and may hold a `password` to sign in with. */
export async function createUser(context, { password, ...overrides } = {}) {
  return insertRow(context, 'users', {
    displayName: 'Robin Pelletier',
    email: `user-${randomUUID().slice(0, 8)}@example.org`,
    role: 'volunteer',
    accountStatus: 'active',
    badgeCode: generateBadgeCode(),
    passwordHash: password && (await hashPassword(password)),
    createdAt: context.clock.now(),
    ...overrides,
  });
}

export async function createUserWithPhoto(context, overrides) {
  const { id } = await createUser(context, overrides);
  return setBadgePhoto(context, id, await buildPhoto().toBuffer());
}

/** Pass the returned `headers` to supertest's `set`. */
export async function createSignedInUser(context, overrides) {
  const user = await createUser(context, overrides);
  const token = await createSessionToken(context, user.id);
  return { user, token, headers: { Authorization: `Bearer ${token}` } };
}

/** Returns `{ token, user }` for an existing user, as POST /sessions would. */
export async function createApiSession(context, userId) {
  const user = await serializeUser(context, await findUser(context, userId));
  return { token: await createSessionToken(context, userId), user };
}

export function buildGuest() {
  return { headers: { 'X-Installation-Token': generateToken() } };
}
