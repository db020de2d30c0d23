import { Router } from 'express';
import { getPreferences, updatePreferences } from './preferences.js';
import {
  countUnreadNotifications,
  listNotifications,
  listUndeliveredNotifications,
  markNotificationsDelivered,
  markNotificationsRead,
} from './queries.js';

function serializeNotification({ id, kind, title, body, path, createdAt, readAt }) {
  return { id, kind, title, body, path, createdAt, isRead: readAt !== null };
}

export function createNotificationRouter(context) {
  const router = Router();

  router.get('/notifications', async ({ user, query }, response) => {
    const page = await listNotifications(context, user.id, query);
    response.json({ ...page, items: page.items.map(serializeNotification) });
  });

  router.get('/notifications/unread-count', async ({ user }, response) => {
    response.json({ unreadCount: await countUnreadNotifications(context, user.id) });
  });

  router.post('/notifications/read', async ({ user, body }, response) => {
    await markNotificationsRead(context, user.id, body.ids);
    response.status(204).end();
  });

  router.get('/notifications/undelivered', async (request, response) => {
    const pushToken = request.get('X-Push-Token');
    const notifications = await listUndeliveredNotifications(context, request.user.id, pushToken);
    response.json({ items: notifications.map(serializeNotification) });
  });

  router.post('/notifications/delivered', async ({ user, body }, response) => {
    await markNotificationsDelivered(context, user.id, body.ids);
    response.status(204).end();
  });

  router.get('/notification-preferences', async ({ user }, response) => {
    response.json(await getPreferences(context, user.id));
  });

  router.patch('/notification-preferences', async ({ user, body }, response) => {
    await updatePreferences(context, user.id, body);
    response.json(await getPreferences(context, user.id));
  });

  return router;
}
