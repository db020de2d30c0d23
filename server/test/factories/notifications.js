import { insertRow } from '../support/insertRow.js';

export { updatePreferences as setNotificationPreferences } from '../../src/features/notifications/preferences.js';

export function createNotification(context, overrides) {
  return insertRow(context, 'notifications', {
    kind: 'news',
    title: 'We now take game consoles',
    body: 'Bring them to any drop-off site.',
    path: 'accepted-items',
    createdAt: context.clock.now(),
    ...overrides,
  });
}
