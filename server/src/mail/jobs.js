import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { hashToken } from '../secrets.js';

// graphile_worker.jobs does not expose payloads, so the job key identifies the recipient.
function getJobKeyPrefix(email) {
  return `message:${hashToken(email)}:`;
}

/**
 * Queues a message, which is retried until the SMTP server accepts it. The message is stored in
 * the job's payload, so one that holds a secret or an attachment needs a job of its own.
 *
 * @param {import('./createMailer.js').Message} message
 */
export function enqueueMessage(context, message) {
  const jobKey = getJobKeyPrefix(message.to) + randomUUID();
  return enqueueJob(context, 'send_message', message, { jobKey });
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
  return database.raw(`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = 'send_message' and attempts >= max_attempts
    ))
  `);
}

export const mailJobs = [
  {
    name: 'delete_undeliverable_messages',
    schedule: '50 8 * * *',
    run: deleteUndeliverableMessages,
  },
  { name: 'send_message', run: ({ mailer }, message) => mailer.sendMessage(message) },
];
