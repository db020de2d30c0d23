import {
  CLOCK_IN_RADIUS_METERS,
  formatDistance,
  formatLocalDate,
  formatShiftEntry,
  getDistanceMeters,
  parseShiftEntry,
} from '@respruce/rules';
import { z } from 'zod';
import { getOrganization, getWarehouse } from '../../features/organization/queries.js';
import { notifyShiftChange } from '../../features/shifts/notifications.js';
import { findShift } from '../../features/shifts/queries.js';
import { autoCloseOverdueShifts } from '../../features/shifts/service.js';
import { confirmShift, editShift, voidShift } from '../../features/shifts/staffChanges.js';
import { requireRecord } from '../../http/problems.js';
import { submitForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import {
  assertLongShiftReviewed,
  createEntrySchema,
  ENTRY_PROBLEM_FIELDS,
  listRoleOptions,
  REASON_FIELD,
  REVISION_FIELD,
} from './entryForm.js';
import {
  findPendingCorrection,
  listClockActions,
  listShiftChanges,
  requireShiftOwner,
} from './queries.js';

const DECISION_SCHEMA = z.object({ reason: REASON_FIELD, revision: REVISION_FIELD });
const CHANGE_LABELS = {
  added: 'Added',
  edited: 'Edited',
  confirmed: 'Confirmed',
  voided: 'Voided',
};

function describePosition(lat, lng, warehouse) {
  if (lat === null || !warehouse) return 'No location';
  const distanceMeters = getDistanceMeters({ lat, lng }, warehouse);
  return distanceMeters <= CLOCK_IN_RADIUS_METERS
    ? 'At the warehouse'
    : `${formatDistance(distanceMeters)} away`;
}

async function loadShiftPage(context, id) {
  await autoCloseOverdueShifts(context);
  const shift = requireRecord(await findShift(context, { id }), `shift ${id}`);
  const warehouse = getWarehouse(await getOrganization(context));
  return {
    shift,
    person: await requireShiftOwner(context, shift.userId),
    roles: await listRoleOptions(context, shift),
    clockActions: await listClockActions(context, id),
    positionsByActionType: {
      clock_in: describePosition(shift.inLat, shift.inLng, warehouse),
      clock_out: describePosition(shift.outLat, shift.outLng, warehouse),
    },
    pendingCorrection: await findPendingCorrection(context, id),
    changes: await listShiftChanges(context, id),
    changeLabels: CHANGE_LABELS,
    currentValues: { ...formatShiftEntry(shift), role: shift.role },
  };
}

export function createShiftDetailRouter(context) {
  const router = createSectionRouter();

  function submitChange(request, page, { type, schema, applyChange }) {
    const { id, localDate } = page.shift;
    return submitForm(context, request, {
      schema,
      problemFields: ENTRY_PROBLEM_FIELDS,
      renderForm: (form) =>
        request.res.render('shifts/detail', { ...page, failedForms: { [type]: form } }),
      async save(transaction, { reason, ...values }) {
        const author = { staffId: request.user.id, reason };
        const shift = await applyChange(transaction, { id, ...values }, author);
        await notifyShiftChange(transaction, shift, type, reason);
        return {
          summary: `${CHANGE_LABELS[type]} the shift of ${page.person.displayName} on ${formatLocalDate(localDate)}`,
          note: reason,
          path: `/admin/shifts/${id}`,
        };
      },
    });
  }

  router.get('/shifts/:id', async (request, response) => {
    response.render('shifts/detail', await loadShiftPage(context, request.params.id));
  });

  router.post('/shifts/:id/edit', async (request) => {
    const page = await loadShiftPage(context, request.params.id);
    await submitChange(request, page, {
      type: 'edited',
      schema: createEntrySchema(page.roles).extend({ revision: REVISION_FIELD }),
      applyChange: (transaction, values, author) => {
        const times = parseShiftEntry(values, page.shift);
        assertLongShiftReviewed(times, request.body);
        return editShift(transaction, { ...values, ...times }, author);
      },
    });
  });

  router.post('/shifts/:id/confirm', async (request) => {
    const page = await loadShiftPage(context, request.params.id);
    await submitChange(request, page, {
      type: 'confirmed',
      schema: DECISION_SCHEMA,
      applyChange: confirmShift,
    });
  });

  router.post('/shifts/:id/void', async (request) => {
    const page = await loadShiftPage(context, request.params.id);
    await submitChange(request, page, {
      type: 'voided',
      schema: DECISION_SCHEMA,
      applyChange: voidShift,
    });
  });

  return router;
}
