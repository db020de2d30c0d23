import { BRAND_NAME } from '../../brand.js';
import { runInTransaction } from '../../context.js';
import { enqueueMessage } from '../../mail/jobs.js';
import { findUser } from '../accounts/queries.js';
import { deletePreferences } from './preferences.js';
import { deleteUserNotifications, insertNotifications } from './queries.js';

/**
 * @typedef {object} Notification
 * @property {'events' | 'news' | 'shifts' | 'equipment' | 'pickups'} kind
 * @property {string} title
 * @property {string} body
 * @property {string} path The deep link that a tap opens, without its scheme.
 */

async function enqueueNotificationEmail(context, userId, { title, body }) {
  const user = await findUser(context, userId);
  if (!user) return;
  await enqueueMessage(context, {
    to: user.email,
    subject: title,
    paragraphs: [body],
    notes: [`Open the ${BRAND_NAME} app to see the details.`],
  });
}

/**
 * Stores a notification unless the user has turned its kind off. `sendEmail` also queues it as an
 * e-mail, which preferences do not affect. A deleted account gets neither.
 *
 * @param {Notification & { sendEmail?: boolean }} notification
 */
export function notifyUser(context, userId, notification) {
  return runInTransaction(context, async (transaction) => {
    await insertNotifications(transaction, { id: userId }, notification);
    if (notification.sendEmail) await enqueueNotificationEmail(transaction, userId, notification);
  });
}

/**
 * Stores a notification for every active account that accepts its kind, and returns their number.
 *
 * @param {Notification} notification
 */
export async function notifySubscribers(context, notification) {
  const result = await insertNotifications(context, { accountStatus: 'active' }, notification);
  return result.rowCount;
}

export async function deleteNotificationData(context, userId) {
  await deleteUserNotifications(context, userId);
  await deletePreferences(context, userId);
}
