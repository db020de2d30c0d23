import { addMonthsToLocalMonth, getLocalDate, getLocalMonth } from '@respruce/rules';
import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { submitClockAction } from './clockActions.js';
import { findShift, listShifts } from './queries.js';
import { getTimesheet, runWithShiftLock } from './service.js';

function serializeShift(shift) {
  return {
    id: shift.id,
    userId: shift.userId,
    role: shift.role,
    status: shift.status,
    needsReview: shift.needsReview,
    localDate: shift.localDate,
    clockIn: shift.clockIn,
    clockOut: shift.clockOut,
    inLat: shift.inLat,
    inLng: shift.inLng,
    outLat: shift.outLat,
    outLng: shift.outLng,
    grossMinutes: shift.grossMinutes,
    lunchMinutes: shift.lunchMinutes,
    netMinutes: shift.netMinutes,
  };
}

export function createShiftRouter(context) {
  const router = Router();

  router.post('/clock-actions', async ({ user, body }, response) => {
    const { shift, isNew } = await submitClockAction(context, user.id, body);
    response.status(isNew ? 201 : 200).json(serializeShift(shift));
  });

  router.get('/timesheet', async ({ user }, response) => {
    const timesheet = await getTimesheet(context, user.id);
    response.json({ ...timesheet, recentShifts: timesheet.recentShifts.map(serializeShift) });
  });

  router.get('/shifts', async ({ user, query }, response) => {
    const month = query.month ?? getLocalMonth(getLocalDate(context.clock.now()));
    const shifts = await runWithShiftLock(context, user.id, (transaction) =>
      listShifts(transaction, user.id, `${month}-01`, `${addMonthsToLocalMonth(month, 1)}-01`),
    );
    response.json({ items: shifts.map(serializeShift) });
  });

  router.get('/shifts/:id', async ({ user, params: { id } }, response) => {
    const shift = await runWithShiftLock(context, user.id, (transaction) =>
      findShift(transaction, { id, userId: user.id }),
    );
    response.json(serializeShift(requireRecord(shift, `shift ${id}`)));
  });

  return router;
}
