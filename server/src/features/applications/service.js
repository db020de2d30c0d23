import { normalizeDisplayName } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { hashRequestBody } from '../../http/idempotency.js';
import { ID_CONFLICT, Problem, STATUS_CONFLICT } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { enqueueMessage } from '../../mail/jobs.js';
import { parseEmail } from '../accounts/parseEmail.js';
import { findUserByEmail, updateUser } from '../accounts/queries.js';
import { inviteUser, reopenAccount } from '../accounts/service.js';
import {
  buildDeclinedMessage,
  buildExistingAccountMessage,
  buildReceivedMessage,
} from './messages.js';
import { decideApplications, findApplication, insertApplication } from './queries.js';

const IP_ADDRESS_LIMIT = { name: 'applications_per_ip', maxCount: 300, windowSeconds: 3600 };
const EMAIL_LIMIT = { name: 'applications_per_email', maxCount: 3, windowSeconds: 86_400 };

async function storeApplication(context, body, ipAddress) {
  const email = parseEmail(body.email);
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_LIMIT, email);

  return runInTransaction(context, async (transaction) => {
    const application = await insertApplication(transaction, {
      id: body.id,
      requestHash: hashRequestBody(body),
      displayName: normalizeDisplayName(body.displayName),
      email,
      role: body.role,
      message: body.message?.trim(),
      createdAt: context.clock.now(),
    });
    if (!application) return findApplication(transaction, body.id);

    const user = await findUserByEmail(transaction, email);
    const message =
      user?.accountStatus === 'active'
        ? buildExistingAccountMessage(user)
        : buildReceivedMessage(application);
    await enqueueMessage(transaction, message);
    return application;
  });
}

/** Stores an application for staff to decide. A repeated request gets the same application. */
export async function submitApplication(context, body, ipAddress) {
  const existingApplication = await findApplication(context, body.id);
  const application = existingApplication ?? (await storeApplication(context, body, ipAddress));
  if (application.requestHash !== hashRequestBody(body)) {
    throw new Problem(ID_CONFLICT, `id ${body.id} was used with another body`);
  }
  return { application, isNew: !existingApplication };
}

async function recordDecision(transaction, id, decision) {
  const [application] = await decideApplications(transaction, { id }, decision);
  if (!application) throw new Problem(STATUS_CONFLICT, `application ${id} is already decided`);
  return application;
}

/**
 * Approves the application, with any other from the same address, and returns the applicant's
 * account. An active account stays as it is. A closed one is reopened with the role applied for,
 * so that an approval never restores staff rights.
 */
export function approveApplication(context, id) {
  return runInTransaction(context, async (transaction) => {
    const application = await recordDecision(transaction, id, { status: 'approved' });
    await decideApplications(transaction, { email: application.email }, { status: 'approved' });

    const user = await findUserByEmail(transaction, application.email);
    if (!user) return inviteUser(transaction, application);
    if (user.accountStatus === 'closed') {
      await updateUser(transaction, { id: user.id }, { role: application.role });
      return reopenAccount(transaction, user.id);
    }
    await enqueueMessage(transaction, buildExistingAccountMessage(user));
    return user;
  });
}

/** `declineReason` may be empty; otherwise the applicant reads it. */
export function declineApplication(context, id, declineReason) {
  return runInTransaction(context, async (transaction) => {
    const application = await recordDecision(transaction, id, {
      status: 'declined',
      declineReason,
    });
    await enqueueMessage(transaction, buildDeclinedMessage(application));
    return application;
  });
}
