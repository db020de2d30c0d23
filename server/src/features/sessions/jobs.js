import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@respruce/rules';
import { BRAND_NAME } from '../../brand.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { deliverMessage } from '../../mail/deliverMessage.js';
import { hashToken } from '../../secrets.js';
import { findUser, findUserByEmail } from '../accounts/queries.js';
import { deleteExpiredSignInCodes, issueSignInCode } from './codes.js';
import { deleteExpiredSessions } from './tokens.js';

// Six attempts span about four minutes. A code that arrived hours later would only alarm its reader.
const MAX_SEND_ATTEMPT_COUNT = 6;

/** Queues a job for an unknown `email` too, so that the request takes as long either way. */
export async function enqueueSignInCode(context, email) {
  const user = await findUserByEmail(context, email);
  await enqueueJob(
    context,
    'send_sign_in_code',
    { userId: user?.id },
    { jobKey: `sign_in_code:${hashToken(email)}`, maxAttempts: MAX_SEND_ATTEMPT_COUNT },
  );
}

async function sendSignInCode(context, { userId }) {
  const user = userId && (await findUser(context, userId));
  if (!user) return;
  await deliverMessage(context, {
    to: user.email,
    subject: `Your ${BRAND_NAME} sign-in code`,
    paragraphs: [`This code works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`],
    code: await issueSignInCode(context, user),
    notes: ["If you didn't ask for it, you can ignore this message. Never share it with anyone."],
  });
}

export const sessionJobs = [
  { name: 'send_sign_in_code', run: sendSignInCode },
  { name: 'delete_expired_sign_in_codes', schedule: '20 * * * *', run: deleteExpiredSignInCodes },
  { name: 'delete_expired_sessions', schedule: '20 8 * * *', run: deleteExpiredSessions },
];
