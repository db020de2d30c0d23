import { DAY_MS } from '@respruce/rules';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import {
  deleteNotificationData,
  notifySubscribers,
  notifyUser,
} from '../../src/features/notifications/service.js';
import { createNotification, setNotificationPreferences } from '../factories/notifications.js';
import { createUser } from '../factories/users.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const PREFERENCE_KINDS = ['equipment', 'events', 'news', 'shifts'];
const NOTIFICATION = { kind: 'shifts', title: 'Shift closed', body: 'See hours.', path: 'shifts' };

function listStoredValues(column) {
  return server.database('notifications').orderBy(column).pluck(column);
}

describe('notifyUser', () => {
  it.each(PREFERENCE_KINDS)('stores every kind but %s when that one is off', async (mutedKind) => {
    const user = await createUser(server);
    await setNotificationPreferences(server, user.id, { [mutedKind]: false });

    for (const kind of PREFERENCE_KINDS) {
      await notifyUser(server, user.id, { ...NOTIFICATION, kind });
    }

    const expectedKinds = PREFERENCE_KINDS.filter((kind) => kind !== mutedKind);
    expect(await listStoredValues('kind')).toEqual(expectedKinds);
  });

  it('stores a pickup notification when every preference is off', async () => {
    const user = await createUser(server);
    const preferences = { events: false, news: false, shifts: false, equipment: false };
    await setNotificationPreferences(server, user.id, preferences);

    await notifyUser(server, user.id, { ...NOTIFICATION, kind: 'pickups' });

    expect(await listStoredValues('kind')).toEqual(['pickups']);
  });

  it('stores SQL placeholder characters as text', async () => {
    const user = await createUser(server);
    const title = "Who's in? :kind $1 <b>Nguyễn</b>";

    await notifyUser(server, user.id, { ...NOTIFICATION, title });

    expect(await listStoredValues('title')).toEqual([title]);
  });

  it('sends the e-mail of a kind that is off', async () => {
    const user = await createUser(server);
    await setNotificationPreferences(server, user.id, { shifts: false });

    await notifyUser(server, user.id, { ...NOTIFICATION, sendEmail: true });
    await server.runJobs();

    expect(server.mailbox.getMessages()).toMatchObject([
      { to: user.email, subject: 'Shift closed' },
    ]);
  });

  it('sends no e-mail without sendEmail', async () => {
    const user = await createUser(server);

    await notifyUser(server, user.id, NOTIFICATION);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toEqual([]);
  });

  it("leaves nothing behind when the caller's transaction rolls back", async () => {
    const user = await createUser(server);

    const attempt = runInTransaction(server, async (transaction) => {
      await notifyUser(transaction, user.id, { ...NOTIFICATION, sendEmail: true });
      throw new Error('rollback');
    });
    await expect(attempt).rejects.toThrow('rollback');
    await server.runJobs();

    expect(await listStoredValues('id')).toEqual([]);
    expect(server.mailbox.getMessages()).toEqual([]);
  });

  it('stores nothing for a deleted account', async () => {
    const [user] = await server
      .database('users')
      .insert({ displayName: 'Robin Pelletier', deletedAt: server.clock.now() })
      .returning('id');

    await notifyUser(server, user.id, { ...NOTIFICATION, sendEmail: true });

    expect(await listStoredValues('id')).toEqual([]);
  });
});

describe('notifySubscribers', () => {
  it('reaches only the active accounts that accept the kind', async () => {
    const subscriber = await createUser(server);
    const mutedUser = await createUser(server);
    await setNotificationPreferences(server, mutedUser.id, { news: false });
    await createUser(server, { accountStatus: 'closed' });

    const recipientCount = await notifySubscribers(server, { ...NOTIFICATION, kind: 'news' });

    expect(recipientCount).toBe(1);
    expect(await server.database('notifications')).toMatchObject([{ userId: subscriber.id }]);
  });
});

describe('deleteNotificationData', () => {
  it("removes one user's notifications and preferences", async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];
    for (const { id } of [user, otherUser]) {
      await createNotification(server, { userId: id });
      await setNotificationPreferences(server, id, { news: false });
    }

    await deleteNotificationData(server, user.id);

    const expectedRows = [{ userId: otherUser.id }];
    expect(await server.database('notifications')).toMatchObject(expectedRows);
    expect(await server.database('notificationPreferences')).toMatchObject(expectedRows);
  });
});

describe('delete_old_notifications', () => {
  it('deletes only the notifications older than 90 days', async () => {
    const { id: userId } = await createUser(server);
    await createNotification(server, { userId, title: '91 days old' });
    server.clock.advance(2 * DAY_MS);
    await createNotification(server, { userId, title: '89 days old' });
    server.clock.advance(89 * DAY_MS);

    await server.runScheduledJob('delete_old_notifications');

    expect(await listStoredValues('title')).toEqual(['89 days old']);
  });
});
