import { DAY_MS } from '@respruce/rules';
import { fetchPage } from '../../http/pagination.js';
import { selectRecipients } from './preferences.js';

// An older notification stays in the list, but no longer raises an alert.
const MAX_DELIVERY_AGE_MS = 3 * DAY_MS;
const DELIVERY_BATCH_SIZE = 20;

/** Stores a copy of `notification` for each user who matches `userConditions` and accepts it. */
export function insertNotifications(context, userConditions, { kind, title, body, path }) {
  const recipientIds = selectRecipients(context, kind).where(userConditions).select('id');
  return context.database.raw(
    `insert into notifications (user_id, kind, title, body, path, created_at)
     select id, :kind, :title, :body, :path, :createdAt from :recipientIds as recipients`,
    { kind, title, body, path, createdAt: context.clock.now(), recipientIds },
  );
}

export function listNotifications({ database }, userId, page) {
  return fetchPage(database('notifications').where({ userId }), 'createdAt', page);
}

export async function countUnreadNotifications({ database }, userId) {
  const [{ count }] = await database('notifications').where({ userId, readAt: null }).count();
  return count;
}

/** Lists, oldest first, the alerts to raise. It is empty unless `pushToken` is the registered one. */
export function listUndeliveredNotifications({ database, clock }, userId, pushToken) {
  return database('notifications')
    .where({ userId, readAt: null, deliveredAt: null })
    .where('createdAt', '>', new Date(clock.now() - MAX_DELIVERY_AGE_MS))
    .whereExists(database('notificationPreferences').where({ userId, pushToken }))
    .orderBy('createdAt')
    .limit(DELIVERY_BATCH_SIZE);
}

export function markNotificationsDelivered({ database, clock }, userId, ids) {
  return database('notifications')
    .where({ userId, deliveredAt: null })
    .whereIn('id', ids)
    .update({ deliveredAt: clock.now() });
}

/** Marks the notifications in `ids` as read, or all of the user's if `ids` is undefined. */
export function markNotificationsRead({ database, clock }, userId, ids) {
  const query = database('notifications').where({ userId, readAt: null });
  if (ids) query.whereIn('id', ids);
  return query.update({ readAt: clock.now() });
}

export function deleteUserNotifications({ database }, userId) {
  return database('notifications').where({ userId }).delete();
}

export function deleteNotificationsBefore({ database }, instant) {
  return database('notifications').where('createdAt', '<', instant).delete();
}
