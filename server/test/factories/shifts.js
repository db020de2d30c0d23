import { randomUUID } from 'node:crypto';
import { buildShiftTimes, DAY_MS, HOUR_MS } from '@respruce/rules';

/** Inserts a shift; it is open if `clockOut` is omitted. Instants are Dates or ISO strings. */
export async function createShift(
  { database },
  userId,
  { clockIn, clockOut = null, ...overrides },
) {
  const [shift] = await database('shifts')
    .insert({
      userId,
      role: 'Sorting',
      status: clockOut ? 'closed' : 'open',
      source: 'clock',
      ...buildShiftTimes(clockIn, clockOut),
      ...overrides,
    })
    .returning('*');
  return shift;
}

/** Inserts a pending request, by default for a missed 3-hour shift that began 2 days ago. */
export async function createCorrectionRequest({ database, clock }, userId, overrides = {}) {
  const [correction] = await database('correctionRequests')
    .insert({
      id: randomUUID(),
      userId,
      role: 'Sorting',
      clockIn: new Date(clock.now() - 2 * DAY_MS),
      clockOut: new Date(clock.now() - 2 * DAY_MS + 3 * HOUR_MS),
      reason: 'My phone battery died.',
      createdAt: clock.now(),
      ...overrides,
    })
    .returning('*');
  return correction;
}
