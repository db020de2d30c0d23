import { randomUUID } from 'node:crypto';
import { buildShiftTimes, DAY_MS, HOUR_MS } from '@respruce/rules';
import { insertRow } from '../support/insertRow.js';

/** Inserts a shift; it is open if `clockOut` is omitted. Instants are Dates or ISO strings. */
export function createShift(context, userId, { clockIn, clockOut = null, ...overrides }) {
  return insertRow(context, 'shifts', {
    userId,
    role: 'Sorting',
    status: clockOut ? 'closed' : 'open',
    source: 'clock',
    ...buildShiftTimes(clockIn, clockOut),
    ...overrides,
  });
}

/** Inserts a pending request, by default for a missed 3-hour shift that began 2 days ago. */
export function createCorrectionRequest(context, userId, overrides = {}) {
  return insertRow(context, 'correctionRequests', {
    id: randomUUID(),
    userId,
    role: 'Sorting',
    clockIn: new Date(context.clock.now() - 2 * DAY_MS),
    clockOut: new Date(context.clock.now() - 2 * DAY_MS + 3 * HOUR_MS),
    reason: 'My phone battery died.',
    createdAt: context.clock.now(),
    ...overrides,
  });
}
