import { normalizeDisplayName } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { acquireAdvisoryLock } from '../../database/acquireAdvisoryLock.js';
import { Problem, requireRecord, STATUS_CONFLICT } from '../../http/problems.js';
import { enqueueMessage } from '../../mail/jobs.js';
import { decideApplications, moveApplications } from '../applications/queries.js';
import { generateBadgeCode } from '../badges/codes.js';
import { revokeUserSessions } from '../sessions/tokens.js';
import {
  buildBadgeReplacedMessage,
  buildClosedMessage,
  buildEmailChangedMessages,
  buildProfileChangedMessage,
  buildReopenedMessage,
  buildWelcomeMessage,
} from './messages.js';
import { parseEmail } from './parseEmail.js';
import { EMAIL_TAKEN, LAST_STAFF_ACCOUNT } from './problems.js';
import {
  findUserByEmail,
  insertUsers,
  listActiveStaffIds,
  lockUser,
  updateUser,
} from './queries.js';

function buildUser({ clock }, { displayName, email, role }) {
  return {
    displayName: normalizeDisplayName(displayName),
    email: parseEmail(email),
    role,
    accountStatus: 'active',
    badgeCode: generateBadgeCode(),
    createdAt: clock.now(),
  };
}

/**
 * Creates active accounts in one statement, queues their welcome messages unless `sendEmail` is
 * false, and returns the user rows. A waiting application from an address counts as approved.
 * Throws invalid_email or email_taken.
 */
export function inviteUsers(context, people, { sendEmail = true } = {}) {
  return runInTransaction(context, async (transaction) => {
    const users = await insertUsers(
      transaction,
      people.map((person) => buildUser(context, person)),
    );
    if (users.length < people.length)
      throw new Problem(EMAIL_TAKEN, 'email belongs to an existing account');

    const emails = users.map(({ email }) => email);
    const matchEmails = (builder) => builder.whereIn('email', emails);
    await decideApplications(transaction, matchEmails, { status: 'approved' });
    if (sendEmail) {
      for (const user of users)
        await enqueueMessage(transaction, buildWelcomeMessage(context, user));
    }
    return users;
  });
}

export async function inviteUser(context, person, options) {
  const [user] = await inviteUsers(context, [person], options);
  return user;
}

/** Throws last_staff_account if removing the staff rights of `userId` would leave no staff. */
export async function assertNotLastStaff(transaction, userId) {
  // Without the lock, the last two staff accounts could remove each other at the same time.
  await acquireAdvisoryLock(transaction, 'staff_accounts');
  const staffIds = await listActiveStaffIds(transaction);
  if (staffIds.length === 1 && staffIds[0] === userId) {
    throw new Problem(LAST_STAFF_ACCOUNT, `user ${userId} is the only active staff account`);
  }
}

/** Calls `callback(transaction, user)` with the account's row locked. Throws not_found. */
export function runWithLockedUser(context, id, callback) {
  return runInTransaction(context, async (transaction) =>
    callback(transaction, requireRecord(await lockUser(transaction, id), `user ${id}`)),
  );
}

function assertAccountStatus({ id, accountStatus }, expectedStatus) {
  if (accountStatus !== expectedStatus) {
    throw new Problem(STATUS_CONFLICT, `user ${id} must be ${expectedStatus}; is ${accountStatus}`);
  }
}

/** Sets the name and role, and tells the person if either changed. */
export function updateProfile(context, id, { displayName, role }) {
  const changes = { displayName: normalizeDisplayName(displayName), role };
  return runWithLockedUser(context, id, async (transaction, user) => {
    if (user.displayName === changes.displayName && user.role === role) return user;
    if (role !== 'staff') await assertNotLastStaff(transaction, user.id);
    const updatedUser = await updateUser(transaction, { id }, changes);
    await enqueueMessage(transaction, buildProfileChangedMessage(context, updatedUser));
    return updatedUser;
  });
}

/** Moves the account to another address. Whoever had the old one loses every way to sign in. */
export function changeEmail(context, id, newEmail) {
  return runWithLockedUser(context, id, async (transaction, user) => {
    const email = parseEmail(newEmail);
    if (await findUserByEmail(transaction, email)) {
      throw new Problem(EMAIL_TAKEN, 'newEmail belongs to an existing account');
    }
    const updatedUser = await updateUser(transaction, { id }, { email, passwordHash: null });
    await revokeUserSessions(transaction, id);
    // Account deletion finds the person's applications by address.
    await moveApplications(transaction, user.email, email);
    for (const message of buildEmailChangedMessages(updatedUser, user.email)) {
      await enqueueMessage(transaction, message);
    }
    return updatedUser;
  });
}

export function closeAccount(context, id) {
  return runWithLockedUser(context, id, async (transaction, user) => {
    assertAccountStatus(user, 'active');
    await assertNotLastStaff(transaction, user.id);
    await enqueueMessage(transaction, buildClosedMessage(user));
    return updateUser(transaction, { id }, { accountStatus: 'closed' });
  });
}

export function reopenAccount(context, id) {
  return runWithLockedUser(context, id, async (transaction, user) => {
    assertAccountStatus(user, 'closed');
    await enqueueMessage(transaction, buildReopenedMessage(user));
    return updateUser(transaction, { id }, { accountStatus: 'active' });
  });
}

/** Gives the account a new badge code. The old code stops working at once. */
export function replaceBadge(context, id) {
  return runWithLockedUser(context, id, async (transaction, user) => {
    assertAccountStatus(user, 'active');
    await enqueueMessage(transaction, buildBadgeReplacedMessage(user));
    return updateUser(transaction, { id }, { badgeCode: generateBadgeCode() });
  });
}
