import { enqueueJob } from '../jobs/enqueueJob.js';

/**
 * Queues a message, which is retried until the SMTP server accepts it. The message is stored in
 * the job's payload, so one that holds a secret or an attachment needs a job of its own.
 *
 * @param {import('./createMailer.js').Message} message
 */
export function enqueueMessage(context, message) {
  return enqueueJob(context, 'send_message', message);
}

export const mailJobs = [
  { name: 'send_message', run: ({ mailer }, message) => mailer.sendMessage(message) },
];
