import { randomUUID } from 'node:crypto';
import { addDaysToLocalDate, getLocalDate, HOUR_MS } from '@respruce/rules';
import { createEquipmentRequest } from '../../factories/equipmentRequests.js';
import { createShift } from '../../factories/shifts.js';
import { buildClockIn } from '../clockActionRequests.js';
import { buildEmptyRequest, buildPageRequest, createIdRequestBuilder } from './requestParts.js';

function createOwnShift(context, user) {
  const now = context.clock.now();
  return createShift(context, user.id, {
    clockIn: new Date(now - 4 * HOUR_MS),
    clockOut: new Date(now - HOUR_MS),
  });
}

function createOwnEquipmentRequest(context, user) {
  return createEquipmentRequest(context, { userId: user.id });
}

async function createShiftRange(context, user) {
  const { localDate } = await createOwnShift(context, user);
  return { from: addDaysToLocalDate(localDate, -364), to: localDate };
}

export const VOLUNTEER_REQUESTS = {
  createClockAction: ({ clock }) => ({ body: buildClockIn(clock.now().toISOString()) }),
  getTimesheet: buildEmptyRequest,
  getVolunteerSummary: buildEmptyRequest,
  listShifts: ({ clock }) => ({ query: { month: getLocalDate(clock.now()).slice(0, 7) } }),
  getShift: createIdRequestBuilder(createOwnShift),
  listCorrectionRequests: buildPageRequest,
  async createCorrectionRequest(context, user) {
    const { id: shiftId, role, clockIn } = await createOwnShift(context, user);
    const times = { clockIn: clockIn.toISOString(), clockOut: context.clock.now().toISOString() };
    return { body: { id: randomUUID(), shiftId, role, ...times, reason: 'I stayed late.' } };
  },
  previewHoursLetter: async (context, user) => ({ query: await createShiftRange(context, user) }),
  createHoursLetter: async (context, user) => ({ body: await createShiftRange(context, user) }),
  listEquipmentRequests: buildPageRequest,
  createEquipmentRequest: () => ({
    body: {
      id: randomUUID(),
      org: 'Harborview School',
      itemType: 'Laptops',
      qty: 12,
      purpose: 'A coding club.',
    },
  }),
  getEquipmentRequest: createIdRequestBuilder(createOwnEquipmentRequest),
  cancelEquipmentRequest: createIdRequestBuilder(createOwnEquipmentRequest),
};
