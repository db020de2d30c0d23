export { updatePreferences as setNotificationPreferences } from '../../src/features/notifications/preferences.js';

export async function createNotification({ database, clock }, overrides) {
  const [notification] = await database('notifications')
    .insert({
      kind: 'news',
      title: 'We now take game consoles',
      body: 'Bring them to any drop-off site.',
      path: 'accepted-items',
      createdAt: clock.now(),
      ...overrides,
    })
    .returning('*');
  return notification;
}
