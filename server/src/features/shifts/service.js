import {
  addDaysToLocalDate,
  addHoursToClockIn,
  AUTO_CLOSE_CAP_HOURS,
  buildShiftTimes,
  getLocalDate,
  getLocalMonth,
  isShiftOverdue,
  MINUTE_MS,
  summarizeTimesheet,
} from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { requireRecord } from '../../http/problems.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { deleteCorrections } from '../corrections/queries.js';
import {
  deleteCoordinates,
  findShift,
  listOpenShifts,
  listShifts,
  lockShiftOwner,
  sumShiftsByRoleBefore,
  updateShift,
} from './queries.js';

// Leaves time for a queued clock-out that follows a late clock-in to replace the cap.
const AUTO_CLOSE_NOTIFICATION_DELAY_MS = 5 * MINUTE_MS;

async function autoCloseShift(transaction, shift) {
  await updateShift(transaction, shift, {
    status: 'auto_closed',
    ...buildShiftTimes(shift.clockIn, addHoursToClockIn(shift, AUTO_CLOSE_CAP_HOURS)),
  });
  await enqueueJob(
    transaction,
    'notify_auto_close',
    { shiftId: shift.id },
    { delayMs: AUTO_CLOSE_NOTIFICATION_DELAY_MS },
  );
}

/**
 * Calls `callback(transaction, { openShift })` with exclusive access to one user's shifts,
 * after auto-closing an overdue one. Clock actions take the same lock in clockActionQueries.js.
 */
export function runWithShiftLock(context, userId, callback) {
  return runInTransaction(context, async (transaction) => {
    requireRecord(await lockShiftOwner(transaction, userId), `user ${userId}`);
    let openShift = await findShift(transaction, { userId, status: 'open' });
    if (openShift && isShiftOverdue(openShift, context.clock.now())) {
      await autoCloseShift(transaction, openShift);
      openShift = undefined;
    }
    return callback(transaction, { openShift });
  });
}

/** Inside a transaction, the user's lock stays held until that transaction ends. */
export function autoCloseOverdueShift(context, userId) {
  return runWithShiftLock(context, userId, () => undefined);
}

/** Call it before reading the shifts of many users. */
export async function autoCloseOverdueShifts(context) {
  const openShifts = await listOpenShifts(context);
  for (const shift of openShifts) {
    if (isShiftOverdue(shift, context.clock.now()))
      await autoCloseOverdueShift(context, shift.userId);
  }
}

/** Recent shifts cover whole months, and at least the last 7 days. */
export function getTimesheet(context, userId) {
  const weekAgo = addDaysToLocalDate(getLocalDate(context.clock.now()), -7);
  const recentSince = `${getLocalMonth(weekAgo)}-01`;
  return runWithShiftLock(context, userId, async (transaction) => ({
    recentSince,
    recentShifts: await listShifts(transaction, userId, recentSince),
    earlierTotals: await sumShiftsByRoleBefore(transaction, userId, recentSince),
  }));
}

/** Returns `{ openShift, weekMinutes, monthMinutes, allTimeMinutes, shiftCount, roleTotals }`. */
export async function getShiftTotals(context, userId) {
  return summarizeTimesheet(await getTimesheet(context, userId), context.clock.now());
}

/** For account deletion: ends an open shift now, and removes positions and correction requests. */
export function detachShiftsFromAccount(context, userId) {
  return runWithShiftLock(context, userId, async (transaction, { openShift }) => {
    if (openShift) {
      // A device with a fast clock can stamp a clock-in slightly after the server's time.
      const clockOut = new Date(Math.max(context.clock.now(), openShift.clockIn));
      await updateShift(transaction, openShift, {
        status: 'closed',
        ...buildShiftTimes(openShift.clockIn, clockOut),
      });
    }
    await deleteCoordinates(transaction, userId);
    await deleteCorrections(transaction, userId);
  });
}
