import { DAY_MS } from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import { createSignedInUser, createUser } from '../factories/users.js';
import { findTablesContaining } from '../support/searchDatabase.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { postSession } from '../support/signInRequests.js';
import { runDuringDatabaseOutage } from '../support/testDatabase.js';

const CREDENTIALS = { email: 'robin@example.org', password: 'granite harbor lantern' };
const server = setUpTestServer();

const getAccount = (headers) => server.api.get('/me').set(headers);

describe('signing in with a password', () => {
  it('finds the account from an address with capitals and a trailing space', async () => {
    const user = await createUser(server, CREDENTIALS);

    const response = await postSession(server, { ...CREDENTIALS, email: 'Robin@Example.org ' });

    expect(response.body.user).toMatchObject({ id: user.id, hasPassword: true });
  });

  it('accepts an accented password in either Unicode form', async () => {
    const password = 'crème brûlée café';
    const { email } = await createUser(server, { password: password.normalize('NFC') });

    await postSession(server, { email, password: password.normalize('NFD') }).expect(201);
  });

  it('answers a wrong password, a missing password and an unknown address alike', async () => {
    const emails = [
      (await createUser(server, CREDENTIALS)).email,
      (await createUser(server)).email,
      'nobody@example.org',
    ];

    const responses = await Promise.all(
      emails.map((email) => postSession(server, { email, password: 'incorrect' })),
    );

    expect(responses[0].body).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  });

  it.each([
    ['no secret', {}],
    ['an empty password', { password: '' }],
    ['a null password', { password: null }],
    ['both secrets', { password: 'incorrect', code: '123456' }],
    ['a short code', { code: '4271' }],
  ])('refuses a request with %s as invalid', async (_description, secrets) => {
    await postSession(server, { email: CREDENTIALS.email, ...secrets }).expect(400);
  });

  it('lets a closed account sign in', async () => {
    await createUser(server, { ...CREDENTIALS, accountStatus: 'closed' });

    const response = await postSession(server, CREDENTIALS);

    expect(response.body.user).toMatchObject({ accountStatus: 'closed', badgeCode: null });
  });

  it('keeps the token and the password out of the database and the log', async () => {
    await createUser(server, CREDENTIALS);

    const { body } = await postSession(server, CREDENTIALS).expect(201);

    for (const secret of [body.token, CREDENTIALS.password]) {
      expect(await findTablesContaining(server, secret)).toEqual([]);
      expect(server.logLines.join('')).not.toContain(secret);
    }
  });
});

describe('a session', () => {
  it('expires after 90 idle days', async () => {
    const { headers } = await createSignedInUser(server);

    server.clock.advance(90 * DAY_MS);

    await getAccount(headers).expect(401);
  });

  it('lasts beyond 90 days while it is used', async () => {
    const { headers } = await createSignedInUser(server);
    server.clock.advance(89 * DAY_MS);
    await getAccount(headers);

    server.clock.advance(89 * DAY_MS);

    await getAccount(headers).expect(200);
  });

  it('is deleted by the scheduled job only once it has expired', async () => {
    await createSignedInUser(server);
    server.clock.advance(90 * DAY_MS);
    const { user } = await createSignedInUser(server);

    await server.runScheduledJob('delete_expired_sessions');

    expect(await server.database('sessions')).toMatchObject([{ userId: user.id }]);
  });

  it('is revoked by sign-out', async () => {
    const { headers } = await createSignedInUser(server);

    await server.api.delete('/sessions/current').set(headers).expect(204);

    await getAccount(headers).expect(401);
  });

  it("stays valid when another of the user's sessions signs out", async () => {
    const { headers } = await createSignedInUser(server, CREDENTIALS);
    const { body: otherSession } = await postSession(server, CREDENTIALS);

    await server.api.delete('/sessions/current').set(headers).expect(204);

    await getAccount({ Authorization: `Bearer ${otherSession.token}` }).expect(200);
  });

  it('gets a 5xx during a database outage, and works again afterwards', async () => {
    const { headers } = await createSignedInUser(server);

    const response = await runDuringDatabaseOutage(server, () => getAccount(headers));

    expect(response.status).toBeGreaterThanOrEqual(500);
    await getAccount(headers).expect(200);
  });
});
