import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { createNotification } from '../factories/notifications.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const PUSH_TOKEN = randomUUID();
let member;

beforeEach(async () => {
  member = await createSignedInUser(server);
});

function addNotification(overrides) {
  server.clock.advance(MINUTE_MS);
  return createNotification(server, { userId: member.user.id, ...overrides });
}

async function fetchBody(path, { headers } = member) {
  return (await server.api.get(path).set(headers).expect(200)).body;
}

function markNotifications(state, body, { headers } = member) {
  return server.api.post(`/notifications/${state}`).set(headers).send(body).expect(204);
}

function patchPreferences(changes) {
  return server.api.patch('/notification-preferences').set(member.headers).send(changes);
}

async function listUndelivered() {
  const headers = { ...member.headers, 'X-Push-Token': PUSH_TOKEN };
  return (await fetchBody('/notifications/undelivered', { headers })).items;
}

describe('GET /notifications', () => {
  it('pages from the newest notification to the oldest', async () => {
    for (const title of ['First', 'Second', 'Third']) await addNotification({ title });

    const firstPage = await fetchBody('/notifications?limit=2');
    const lastPage = await fetchBody(`/notifications?limit=2&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(lastPage).toEqual({ items: [expect.objectContaining({ title: 'First' })] });
  });

  it("omits another user's notifications", async () => {
    await addNotification();

    const page = await fetchBody('/notifications', await createSignedInUser(server));

    expect(page.items).toEqual([]);
  });

  it('refuses a guest', async () => {
    const response = await server.api.get('/notifications').set(buildGuest().headers);

    expect(response.status).toBe(401);
  });
});

describe('POST /notifications/read', () => {
  it('marks only the listed ids', async () => {
    const { id } = await addNotification();
    await addNotification();

    await markNotifications('read', { ids: [id] });

    const { items } = await fetchBody('/notifications');
    expect(items).toMatchObject([{ isRead: false }, { id, isRead: true }]);
  });

  it('marks every notification when ids is absent', async () => {
    await addNotification();
    await addNotification();

    await markNotifications('read', {});

    expect(await fetchBody('/notifications/unread-count')).toEqual({ unreadCount: 0 });
  });

  it("leaves another user's notification unread", async () => {
    const { id } = await addNotification();

    await markNotifications('read', { ids: [id] }, await createSignedInUser(server));

    expect(await fetchBody('/notifications/unread-count')).toEqual({ unreadCount: 1 });
  });
});

describe('GET /notifications/undelivered', () => {
  let id;

  beforeEach(async () => {
    await patchPreferences({ pushToken: PUSH_TOKEN }).expect(200);
    ({ id } = await addNotification());
  });

  it('repeats a notification that has not been acknowledged', async () => {
    await listUndelivered();

    expect(await listUndelivered()).toMatchObject([{ id }]);
  });

  it.each(['delivered', 'read'])('omits a notification marked as %s', async (state) => {
    await markNotifications(state, { ids: [id] });

    expect(await listUndelivered()).toEqual([]);
  });

  it('is empty after another device registers', async () => {
    await patchPreferences({ pushToken: randomUUID() }).expect(200);

    expect(await listUndelivered()).toEqual([]);
  });

  it('omits a notification that is 3 days old', async () => {
    server.clock.advance(3 * DAY_MS);

    expect(await listUndelivered()).toEqual([]);
  });
});

describe('/notification-preferences', () => {
  const ALL_ON = { events: true, news: true, shifts: true, equipment: true };

  it('starts with every kind on', async () => {
    expect(await fetchBody('/notification-preferences')).toEqual(ALL_ON);
  });

  it('keeps both of two concurrent changes', async () => {
    await Promise.all([patchPreferences({ news: false }), patchPreferences({ events: false })]);

    const preferences = await fetchBody('/notification-preferences');
    expect(preferences).toEqual({ ...ALL_ON, events: false, news: false });
  });

  it.each([
    ['no change', {}],
    ['a null value', { news: null }],
    ['a userId', { userId: randomUUID() }],
  ])('refuses %s with a 400', async (_description, changes) => {
    expect((await patchPreferences(changes)).status).toBe(400);
  });
});
