import {
  addDaysToLocalDate,
  DAILY_QUESTION_LIMIT,
  getInstant,
  getLocalDate,
} from '@respruce/rules';
import { Problem, RATE_LIMITED } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { QUESTION_LIMIT_REACHED } from './problems.js';

const IP_ADDRESS_LIMIT = { name: 'questions_per_ip', maxCount: 4000, windowSeconds: 3600 };
// The key includes the local date, so the window only has to outlast the longest day.
const DEVICE_LIMIT = {
  name: 'questions_per_device',
  maxCount: DAILY_QUESTION_LIMIT,
  windowSeconds: 25 * 3600,
};

/** Counts one question and returns how many the device has left until local midnight. */
export async function consumeQuestion(context, { deviceId, ipAddress }) {
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  const now = context.clock.now();
  const today = getLocalDate(now);
  try {
    return await consumeRateLimit(context, DEVICE_LIMIT, `${today} ${deviceId}`);
  } catch (error) {
    if (error.code !== RATE_LIMITED.code) throw error;
    const midnight = getInstant(addDaysToLocalDate(today, 1));
    throw new Problem(
      QUESTION_LIMIT_REACHED,
      `X-Device-Id has asked ${DAILY_QUESTION_LIMIT} questions on ${today}`,
      { retryAfterSeconds: Math.ceil((midnight - now) / 1000) },
    );
  }
}
