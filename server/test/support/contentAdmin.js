import { beforeEach } from 'vitest';
import { setNotificationPreferences } from '../factories/notifications.js';
import { createUser } from '../factories/users.js';
import { signInAsStaff } from './adminClient.js';
import { buildPhoto } from './buildPhoto.js';
import { setUpTestServer } from './setUpTestServer.js';

/** Before each test, signs in `staff`, who has opted out of content, and creates `subscriber`. */
export function setUpContentAdmin() {
  const server = setUpTestServer();
  const staff = {};
  const subscriber = {};

  beforeEach(async () => {
    Object.assign(staff, await signInAsStaff(server));
    Object.assign(subscriber, await createUser(server));
    await setNotificationPreferences(server, staff.user.id, { news: false, events: false });
  });

  return {
    server,
    staff,
    subscriber,
    getPublicItems: async (path) => (await server.api.get(path).expect(200)).body.items,
  };
}

export async function buildCoverUpload(width = 64, height = 36) {
  return { content: await buildPhoto({ width, height }).png().toBuffer(), fileName: 'cover.png' };
}
