import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { hashToken } from '../secrets.js';
import { deliverMessage } from './deliverMessage.js';

const JOB_KEY_NAMESPACE = 'message:';

// graphile_worker.jobs does not expose payloads, so the job key identifies the recipient.
function getJobKeyPrefix(email) {
  return `${JOB_KEY_NAMESPACE}${hashToken(email)}:`;
}

/** Queues a job whose payload holds the address `to`, so that this module can later delete it. */
export function enqueueAddressedJob(context, name, payload) {
  const jobKey = getJobKeyPrefix(payload.to) + randomUUID();
  return enqueueJob(context, name, payload, { jobKey });
}

/**
 * Queues a message, which is retried until the SMTP server accepts it or refuses its recipient. It
 * is stored in the job's payload, so one that holds a secret or an attachment needs its own job.
 *
 * @param {import('./createMailer.js').Message} message
 */
export function enqueueMessage(context, message) {
  return enqueueAddressedJob(context, 'send_message', message);
}

/** Deletes the waiting and the failed messages to `email`. */
export async function cancelQueuedMessages({ database }, email) {
  await database.raw(
    `select graphile_worker.complete_jobs(
       array(select id from graphile_worker.jobs where starts_with(key, ?))
     )`,
    [getJobKeyPrefix(email)],
  );
}

// graphile-worker keeps a job after its last attempt, and with it the recipient and the text.
function deleteUndeliverableMessages({ database }) {
  return database.raw(
    `select graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where starts_with(key, ?) and attempts >= max_attempts
     ))`,
    [JOB_KEY_NAMESPACE],
  );
}

export const mailJobs = [
  {
    name: 'delete_undeliverable_messages',
    schedule: '50 8 * * *',
    run: deleteUndeliverableMessages,
  },
  { name: 'send_message', run: deliverMessage },
];
