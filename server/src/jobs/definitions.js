import { adminJobs } from '../admin/jobs.js';
import { documentJobs } from '../features/documents/jobs.js';
import { downloadJobs } from '../features/downloads/jobs.js';
import { notificationJobs } from '../features/notifications/jobs.js';
import { photoJobs } from '../features/photos/jobs.js';
import { receiptJobs } from '../features/receipts/jobs.js';
import { sessionJobs } from '../features/sessions/jobs.js';
import { shiftJobs } from '../features/shifts/jobs.js';
import { rateLimitJobs } from '../http/rateLimits.js';
import { mailJobs } from '../mail/jobs.js';
import { recoveryJobs } from './recoveryJobs.js';

/**
 * A job that throws is retried with exponential backoff, unless the error has `isPermanent`.
 * `schedule` is a cron expression in UTC.
 *
 * @type {{ name: string, run: (context: object, payload: object) => Promise<unknown>, schedule?: string }[]}
 */
export const JOB_DEFINITIONS = [
  ...adminJobs,
  ...documentJobs,
  ...downloadJobs,
  ...mailJobs,
  ...notificationJobs,
  ...photoJobs,
  ...rateLimitJobs,
  ...receiptJobs,
  ...recoveryJobs,
  ...sessionJobs,
  ...shiftJobs,
];
