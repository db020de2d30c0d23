import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['Notification'][], nextCursor?: string }>} */
export function listNotifications(cursor) {
  return apiClient.get('/notifications', { params: { cursor } });
}

/** @returns {Promise<Schemas['UnreadNotificationCount']>} */
export function getUnreadNotificationCount() {
  return apiClient.get('/notifications/unread-count');
}

/** @param {Schemas['NotificationIds']} [ids] Without it, every notification is marked. */
export function markNotificationsRead(ids) {
  return apiClient.post('/notifications/read', { ids });
}

/** @returns {Promise<{ items: Schemas['Notification'][] }>} */
export function listUndeliveredNotifications(pushToken) {
  return apiClient.get('/notifications/undelivered', { headers: { 'X-Push-Token': pushToken } });
}

/** @param {Schemas['NotificationIds']} ids */
export function markNotificationsDelivered(ids) {
  return apiClient.post('/notifications/delivered', { ids });
}

/** @returns {Promise<Schemas['NotificationPrefs']>} */
export function getNotificationPreferences() {
  return apiClient.get('/notification-preferences');
}

/**
 * @param {Schemas['NotificationPrefsChanges']} changes
 * @returns {Promise<Schemas['NotificationPrefs']>}
 */
export function updateNotificationPreferences(changes) {
  return apiClient.patch('/notification-preferences', changes);
}
