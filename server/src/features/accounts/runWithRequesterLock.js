import { runInTransaction } from '../../context.js';
import { Problem, UNAUTHENTICATED } from '../../http/problems.js';
import { lockUser } from './queries.js';

/**
 * Calls `callback(transaction)` with the requester's account locked, so that a request that was
 * authenticated just before the account's deletion stores nothing after it. Throws unauthenticated
 * if the account is deleted. `userId` is null for a guest.
 */
export function runWithRequesterLock(context, userId, callback) {
  return runInTransaction(context, async (transaction) => {
    if (userId && !(await lockUser(transaction, userId))) {
      throw new Problem(UNAUTHENTICATED, `user ${userId} is deleted`);
    }
    return callback(transaction);
  });
}
