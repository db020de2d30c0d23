import { runInTransaction } from '../../context.js';
import { notifyAutoClose } from './notifications.js';
import { markAutoCloseNotified } from './queries.js';
import { autoCloseOverdueShifts } from './service.js';

function notifyAutoCloseOnce(context, { shiftId }) {
  return runInTransaction(context, async (transaction) => {
    const shift = await markAutoCloseNotified(transaction, shiftId);
    if (shift) await notifyAutoClose(transaction, shift);
  });
}

export const shiftJobs = [
  { name: 'auto_close_shifts', schedule: '* * * * *', run: autoCloseOverdueShifts },
  { name: 'notify_auto_close', run: notifyAutoCloseOnce },
];
