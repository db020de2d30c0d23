import { DAY_MS } from '@respruce/rules';
import { deleteNotificationsBefore } from './queries.js';

const RETENTION_MS = 90 * DAY_MS;

export const notificationJobs = [
  {
    name: 'delete_old_notifications',
    schedule: '40 7 * * *',
    run: (context) =>
      deleteNotificationsBefore(context, new Date(context.clock.now() - RETENTION_MS)),
  },
];
