// These tests read the routes from the router, so they cover each new page without a change here.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSignedInUser } from '../factories/users.js';
import { createAdminClient, getPageText, signInAsStaff } from '../support/adminClient.js';
import { listAdminRoutes } from '../support/adminRoutes.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const PUBLIC_PATHS = ['/sign-in', '/sign-in/code-request', '/sign-in/code'];

const server = setUpTestServer();

function listStaffRoutes() {
  return listAdminRoutes(server).filter(({ path }) => !PUBLIC_PATHS.includes(path));
}

function listFormRoutes() {
  return listAdminRoutes(server).filter(({ method }) => method !== 'get');
}

/** Sends one request to each route, and describes each response that `isExpected` refuses. */
async function listUnexpectedResponses(routes, sendRequest, isExpected) {
  const descriptions = [];
  for (const { method, path } of routes) {
    const response = await sendRequest(method, `/admin${path.replace(/:\w+/g, randomUUID())}`);
    if (!isExpected(response)) descriptions.push(`${method} ${path}: ${response.status}`);
  }
  return descriptions;
}

function listReachableRoutes(client) {
  return listUnexpectedResponses(
    listStaffRoutes(),
    (method, url) => client[method](url),
    ({ status, headers }) => status === 303 && headers.location.startsWith('/admin/sign-in'),
  );
}

function listFormsAccepting(sendRequest) {
  return listUnexpectedResponses(
    listFormRoutes(),
    sendRequest,
    (response) => response.status === 403 && getPageText(response).includes('form has expired'),
  );
}

it('discovers the routes of nested routers', () => {
  expect(listAdminRoutes(server)).toContainEqual({ method: 'post', path: '/imports/people/:id' });
});

describe('every staff route', () => {
  it('refuses a guest', async () => {
    const guest = await createAdminClient(server);

    expect(await listReachableRoutes(guest)).toEqual([]);
  });

  it.each([
    ['a volunteer', { role: 'volunteer' }],
    ['a member', { role: 'member' }],
    ['closed staff', { accountStatus: 'closed' }],
  ])('refuses %s, even with a session from before the change', async (_description, changes) => {
    const client = await signInAsStaff(server);

    await server.database('users').where({ id: client.user.id }).update(changes);

    expect(await listReachableRoutes(client)).toEqual([]);
  });

  it("refuses a session once the account's sessions are revoked", async () => {
    const client = await signInAsStaff(server);

    await server.database('sessions').where({ userId: client.user.id }).delete();

    expect(await listReachableRoutes(client)).toEqual([]);
  });

  it("refuses the app's Bearer token", async () => {
    const { headers } = await createSignedInUser(server, { role: 'staff' });
    const client = await createAdminClient(server);

    client.agent.set(headers);

    expect(await listReachableRoutes(client)).toEqual([]);
  });

  it.each([
    ['an unknown id and an empty form', (url) => url],
    ['an id that is not a UUID', (url) => url.replace(/[\da-f-]{36}/, 'x')],
    ['malformed filters', (url) => `${url}?q=a&q=b&page=-1&from=2027-02-30&status=constructor`],
    ['search text with SQL wildcards', (url) => `${url}?q=%25_'%5C&page=999999`],
    ['a search for a long number', (url) => `${url}?q=99999999999999999999`],
    ['a first date only', (url) => `${url}?from=2027-01-01`],
    ['a last date only', (url) => `${url}?to=2027-01-01`],
    ['a NUL character', (url) => `${url}?q=%00`],
  ])('answers %s without a server error', async (_description, changeUrl) => {
    const staff = await signInAsStaff(server);

    const failures = await listUnexpectedResponses(
      listStaffRoutes().filter(({ path }) => path !== '/sign-out'),
      (method, url) => staff[method](changeUrl(url)),
      ({ status }) => status < 500,
    );

    expect(failures).toEqual([]);
  });
});

describe('every form', () => {
  it('is refused without a CSRF token', async () => {
    const { agent } = await signInAsStaff(server);

    expect(await listFormsAccepting((method, url) => agent[method](url))).toEqual([]);
  });

  it('is refused as multipart without a CSRF token', async () => {
    const { agent } = await signInAsStaff(server);

    const sendRequest = (method, url) => agent[method](url).field('name', 'value');

    expect(await listFormsAccepting(sendRequest)).toEqual([]);
  });

  it("is refused with another session's CSRF token", async () => {
    const staff = await signInAsStaff(server);
    const { csrfToken } = await createAdminClient(server);

    const sendRequest = (method, url) => staff[method](url, { csrfToken });

    expect(await listFormsAccepting(sendRequest)).toEqual([]);
  });
});
