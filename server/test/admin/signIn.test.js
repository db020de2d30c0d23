import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { createAdminClient, getPageText } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { readSignInCode } from '../support/signInRequests.js';

const CREDENTIALS = { email: 'dana@example.org', password: 'correct horse battery' };

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await createAdminClient(server);
});

function createStaff(overrides) {
  return createUser(server, { ...CREDENTIALS, role: 'staff', ...overrides });
}

function getSessionCookie(response) {
  return response.headers['set-cookie'][0].split(';')[0];
}

describe('signing in', () => {
  it('accepts the code from the e-mail', async () => {
    await createStaff();
    await client.post('/admin/sign-in/code-request', { email: 'Dana@Example.org ' });
    await server.runJobs();
    const code = readSignInCode(server);

    await client.post('/admin/sign-in/code', { code });

    expect((await client.get('/admin/')).status).toBe(200);
  });

  it('keeps the address but not the password after a failure', async () => {
    const response = await client.post('/admin/sign-in', CREDENTIALS);

    expect(response.status).toBe(401);
    expect(response.text).toContain(CREDENTIALS.email);
    expect(response.text).not.toContain(CREDENTIALS.password);
  });

  it.each([
    [{ role: 'volunteer' }, 'Only staff can do this.'],
    [{ accountStatus: 'closed' }, 'This account is closed.'],
  ])('refuses the right password of an account with %o', async (overrides, message) => {
    await createStaff(overrides);

    const response = await client.post('/admin/sign-in', CREDENTIALS);

    expect(getPageText(response)).toContain(message);
    expect(await server.database('sessions')).toEqual([]);
  });

  it.each([
    ['/admin/receipts?status=failed', '/admin/receipts?status=failed'],
    ['//example.org/admin/', '/admin/'],
  ])('follows the return path %s to %s', async (returnPath, expectedPath) => {
    await createStaff();
    await client.get(`/admin/sign-in?${new URLSearchParams({ returnPath })}`);

    const response = await client.post('/admin/sign-in', CREDENTIALS);

    expect(response.headers.location).toBe(expectedPath);
  });

  it('replaces the session id', async () => {
    await createStaff();
    const guestCookie = getSessionCookie(await client.get('/admin/sign-in'));

    await client.post('/admin/sign-in', CREDENTIALS);

    expect((await server.api.get('/admin/').set('Cookie', guestCookie)).status).toBe(303);
  });

  it('sets a cookie that scripts and other sites cannot use', async () => {
    await createStaff();

    const response = await client.post('/admin/sign-in', CREDENTIALS);

    expect(response.headers['set-cookie'][0]).toMatch(/Path=\/admin;.*HttpOnly; SameSite=Lax/);
  });
});

it('revokes the cookie at sign-out', async () => {
  await createStaff();
  const cookie = getSessionCookie(await client.post('/admin/sign-in', CREDENTIALS));
  await client.refreshCsrfToken();

  await client.post('/admin/sign-out');

  expect((await server.api.get('/admin/').set('Cookie', cookie)).status).toBe(303);
});

it('deletes expired sessions on a schedule', async () => {
  await server.database('adminSessions').update({ expire: new Date(0) });
  await createAdminClient(server);

  await server.runScheduledJob('delete_expired_admin_sessions');

  expect(await server.database('adminSessions')).toHaveLength(1);
});
