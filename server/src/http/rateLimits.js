import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from '../secrets.js';
import { Problem, RATE_LIMITED } from './problems.js';

function createLimiter({ database }, limit) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/**
 * Counts one use of `limit` by `key` (an IP address, e-mail address or id, stored hashed) and
 * returns how many uses remain. Throws rate_limited when none is left. Call it outside a
 * transaction, since a rollback would undo the count.
 *
 * @param {{ name: string, maxCount: number, windowSeconds: number }} limit
 */
export async function consumeRateLimit(context, limit, key) {
  try {
    const { remainingPoints } = await createLimiter(context, limit).consume(hashToken(String(key)));
    return remainingPoints;
  } catch (rejection) {
    // The limiter rejects with an Error when the database fails, and otherwise with its result.
    if (rejection instanceof Error) throw rejection;
    throw new Problem(
      RATE_LIMITED,
      `${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} seconds`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}

export function resetRateLimit(context, limit, key) {
  return createLimiter(context, limit).delete(hashToken(String(key)));
}

export const rateLimitJobs = [
  {
    name: 'delete_expired_rate_limits',
    schedule: '10 * * * *',
    run: ({ database }) => database('rateLimits').where('expire', '<', Date.now()).delete(),
  },
];
