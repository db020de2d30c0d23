import { MINUTE_MS } from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import { findUser } from '../../src/features/accounts/queries.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { postSession, receiveSignInCode } from '../support/signInRequests.js';

const OLD_PASSWORD = 'granite harbor lantern';
const NEW_PASSWORD = 'blueberry ferry snowshoe';
const server = setUpTestServer();

function putPassword(token, overrides) {
  return server.api
    .put('/me/password')
    .auth(token, { type: 'bearer' })
    .send({ newPassword: NEW_PASSWORD, ...overrides });
}

async function signInWithCode() {
  const { email } = await createUser(server);
  return (await postSession(server, { email, code: await receiveSignInCode(server, email) })).body;
}

describe('PUT /me/password', () => {
  it('sets a password just after a code sign-in', async () => {
    const { token, user } = await signInWithCode();

    await putPassword(token).expect(200);

    await postSession(server, { email: user.email, password: NEW_PASSWORD }).expect(201);
  });

  it('stores an argon2id hash', async () => {
    const { token, user } = await signInWithCode();

    await putPassword(token);

    expect((await findUser(server, user.id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('asks for confirmation 10 minutes after a code sign-in', async () => {
    const { token } = await signInWithCode();
    server.clock.advance(10 * MINUTE_MS);

    expect((await putPassword(token)).body.code).toBe('confirmation_required');
  });

  it('asks for confirmation just after a password sign-in', async () => {
    const { email } = await createUser(server, { password: OLD_PASSWORD });
    const { body } = await postSession(server, { email, password: OLD_PASSWORD });

    expect((await putPassword(body.token)).body.code).toBe('confirmation_required');
  });

  it('replaces the old password when given it', async () => {
    const { token, user } = await createSignedInUser(server, { password: OLD_PASSWORD });

    await putPassword(token, { currentPassword: OLD_PASSWORD }).expect(200);

    await postSession(server, { email: user.email, password: OLD_PASSWORD }).expect(401);
  });

  it('resets a forgotten password with a code', async () => {
    const { token, user } = await createSignedInUser(server, { password: OLD_PASSWORD });

    await putPassword(token, { code: await receiveSignInCode(server, user.email) }).expect(200);
  });

  it('refuses a wrong current password without a 401', async () => {
    const { token } = await createSignedInUser(server, { password: OLD_PASSWORD });

    const response = await putPassword(token, { currentPassword: 'incorrect' });

    expect(response.body).toMatchObject({ status: 422, code: 'confirmation_failed' });
  });

  it('refuses a password of 9 characters', async () => {
    const { token } = await signInWithCode();

    await putPassword(token, { newPassword: 'ninechars' }).expect(400);
  });

  it('revokes every session but the current one', async () => {
    const { token, user } = await createSignedInUser(server, { password: OLD_PASSWORD });
    const { body } = await postSession(server, { email: user.email, password: OLD_PASSWORD });

    await putPassword(token, { currentPassword: OLD_PASSWORD });

    await server.api.get('/me').auth(body.token, { type: 'bearer' }).expect(401);
    await server.api.get('/me').auth(token, { type: 'bearer' }).expect(200);
  });

  it('tells the user by e-mail', async () => {
    const { token, user } = await signInWithCode();

    await putPassword(token);
    await server.runJobs();

    expect(server.mailbox.getMessages().at(-1)).toMatchObject({
      to: user.email,
      subject: 'Your Respruce password was changed',
    });
  });
});
