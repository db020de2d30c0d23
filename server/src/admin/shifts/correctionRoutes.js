import { addDaysToLocalDate, buildShiftTimes, doShiftsOverlap } from '@respruce/rules';
import { z } from 'zod';
import { findCorrection } from '../../features/corrections/queries.js';
import { approveCorrection, declineCorrection } from '../../features/corrections/service.js';
import { findShift, listShifts } from '../../features/shifts/queries.js';
import { autoCloseOverdueShift } from '../../features/shifts/service.js';
import { requireRecord } from '../../http/problems.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { REASON_FIELD, REVISION_FIELD } from './entryForm.js';
import { countWaitingItems, requireShiftOwner, selectCorrections } from './queries.js';

const STATUS_LABELS = { pending: 'Pending', approved: 'Approved', declined: 'Declined' };
const NEARBY_DAY_COUNT = 3;

const APPROVAL = {
  status: 'approved',
  decide: approveCorrection,
  schema: z.object({
    note: fields.optional(REASON_FIELD),
    shiftRevision: fields.optional(REVISION_FIELD),
  }),
};
const REFUSAL = {
  status: 'declined',
  decide: declineCorrection,
  schema: z.object({ note: REASON_FIELD }),
};

/** Lists the person's other shifts around the proposed day, which reveal hours claimed twice. */
async function listNearbyShifts(context, proposal) {
  const shifts = await listShifts(
    context,
    proposal.userId,
    addDaysToLocalDate(proposal.localDate, -NEARBY_DAY_COUNT),
    addDaysToLocalDate(proposal.localDate, NEARBY_DAY_COUNT + 1),
  );
  return shifts.filter(({ id }) => id !== proposal.shiftId);
}

async function loadCorrectionPage(context, id) {
  const row = requireRecord(await findCorrection(context, id), `correction request ${id}`);
  const correction = { ...row, ...buildShiftTimes(row.clockIn, row.clockOut) };
  await autoCloseOverdueShift(context, correction.userId);
  const nearbyShifts = await listNearbyShifts(context, correction);
  return {
    correction,
    nearbyShifts,
    overlappingShift: nearbyShifts.find((shift) => doShiftsOverlap(shift, correction)),
    shift: correction.shiftId && (await findShift(context, { id: correction.shiftId })),
    person: await requireShiftOwner(context, correction.userId),
    decider: correction.decidedBy && (await requireShiftOwner(context, correction.decidedBy)),
  };
}

export function createCorrectionAdminRouter(context) {
  const router = createSectionRouter();

  async function submitDecision(request, { status, schema, decide }) {
    const page = await loadCorrectionPage(context, request.params.id);
    const { id } = page.correction;
    await submitForm(context, request, {
      schema,
      renderForm: (form) =>
        request.res.render('shifts/correction', { ...page, failedForms: { [status]: form } }),
      async save(transaction, values) {
        await decide(transaction, id, { ...values, staffId: request.user.id });
        return {
          summary: `${STATUS_LABELS[status]} a correction for ${page.person.displayName}`,
          note: values.note,
          path: `/admin/shifts/corrections/${id}`,
        };
      },
    });
  }

  router.get('/shifts/corrections', async (request, response) => {
    const filters = readFilters(request, { status: STATUS_LABELS });
    response.render('shifts/corrections', {
      filters,
      statusLabels: STATUS_LABELS,
      page: await fetchListPage(request, selectCorrections(context, filters)),
      waitingCounts: await countWaitingItems(context),
    });
  });

  router.get('/shifts/corrections/:id', async (request, response) => {
    response.render('shifts/correction', await loadCorrectionPage(context, request.params.id));
  });

  router.post('/shifts/corrections/:id/approve', (request) => submitDecision(request, APPROVAL));
  router.post('/shifts/corrections/:id/decline', (request) => submitDecision(request, REFUSAL));

  return router;
}
