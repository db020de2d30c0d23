import { DAY_MS, formatInstant, HOUR_MS } from '@respruce/rules';
import { notifySubscribers } from '../../src/features/notifications/service.js';
import { createPastContext } from './pastTime.js';

const UNREAD_PERIOD_MS = 4 * DAY_MS;

export async function loadSampleNotifications(context) {
  const { database, clock } = context;
  const now = clock.now();
  const notifyAt = (instant, notification) =>
    notifySubscribers(createPastContext(context, instant), notification);

  const posts = await database('newsPosts')
    .where({ status: 'published' })
    .orderBy('publishedAt', 'desc')
    .limit(2);
  for (const { id, title, summary, publishedAt } of posts) {
    await notifyAt(publishedAt, { kind: 'news', title, body: summary, path: `news/${id}` });
  }

  const events = await database('events')
    .where({ status: 'published' })
    .orderBy('startsAt', 'desc')
    .limit(1);
  for (const { title, startsAt, address } of events) {
    const body = `${formatInstant(startsAt, 'EEEE, MMMM d')} at ${address}`;
    await notifyAt(new Date(now - 3 * HOUR_MS), { kind: 'events', title, body, path: 'events' });
  }

  // These two updates also cover the notifications that the other sample data caused.
  await database('notifications').update({ deliveredAt: now });
  await database('notifications')
    .where('createdAt', '<', new Date(now - UNREAD_PERIOD_MS))
    .update({ readAt: now });
}
