import { randomUUID } from 'node:crypto';
import { issueSignInCode } from '../../../src/features/sessions/codes.js';
import { createNotification, setNotificationPreferences } from '../../factories/notifications.js';
import { createUser } from '../../factories/users.js';
import { buildPhoto } from '../buildPhoto.js';
import { buildEmptyRequest, buildPageRequest } from './requestParts.js';

const PASSWORD = 'a long test passphrase';

async function buildNotificationIdsRequest(context, user) {
  const { id } = await createNotification(context, { userId: user.id });
  return { body: { ids: [id] } };
}

export const ACCOUNT_REQUESTS = {
  requestSignInCode: (_context, { email }) => ({ body: { email } }),
  async createSession(context) {
    const { email } = await createUser(context, { password: PASSWORD });
    return { body: { email, password: PASSWORD } };
  },
  deleteSession: buildEmptyRequest,
  getAccount: buildEmptyRequest,
  async deleteAccount(context) {
    await createUser(context, { role: 'staff' });
    return {};
  },
  setPassword: async (context, user) => ({
    body: { newPassword: PASSWORD, code: await issueSignInCode(context, user) },
  }),
  setBadgePhoto: async () => ({ body: await buildPhoto().toBuffer() }),
  deleteBadgePhoto: buildEmptyRequest,
  createWalletPassLink: buildEmptyRequest,
  scanBadge: (_context, user) => ({ body: { code: user.badgeCode } }),
  createApplication: () => ({
    body: {
      id: randomUUID(),
      displayName: 'Sam Ouellette',
      email: `${randomUUID()}@example.org`,
      role: 'volunteer',
      message: 'I can help on Saturdays.',
    },
  }),
  listNotifications: buildPageRequest,
  getUnreadNotificationCount: buildEmptyRequest,
  markNotificationsRead: buildNotificationIdsRequest,
  markNotificationsDelivered: buildNotificationIdsRequest,
  async listUndeliveredNotifications(context, user) {
    const pushToken = randomUUID();
    await setNotificationPreferences(context, user.id, { pushToken });
    return { headers: { 'X-Push-Token': pushToken } };
  },
  getNotificationPreferences: buildEmptyRequest,
  updateNotificationPreferences: () => ({ body: { news: false, pushToken: randomUUID() } }),
};
