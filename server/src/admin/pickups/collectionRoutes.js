import { DONOR_NAME_MAX_LENGTH, getLocalDate, OPEN_PICKUP_STATUSES } from '@respruce/rules';
import { z } from 'zod';
import { listCategoryNames } from '../../features/accepted-categories/queries.js';
import {
  canUpdateCollection,
  completePickup,
  updateCollection,
} from '../../features/pickups/decisions.js';
import { requirePickup } from '../../features/pickups/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { createItemLinesSchema } from '../receipts/itemLines.js';
import { createSectionRouter } from '../sectionRouter.js';

/** One form serves both. Completion may leave the donor unknown; issuing the receipt may not. */
const COMPLETE_ACTION = {
  name: 'complete',
  label: 'Complete pickup',
  isDonorOptional: true,
  isAvailable: (_context, { status }) => OPEN_PICKUP_STATUSES.includes(status),
  save: completePickup,
  summarize: ({ number, receiptId }) =>
    `Completed pickup ${number} ${receiptId ? 'and issued its receipt' : 'without a receipt'}`,
};
const RECEIPT_ACTION = {
  name: 'receipt',
  label: 'Issue receipt',
  isDonorOptional: false,
  isAvailable: canUpdateCollection,
  save: updateCollection,
  summarize: ({ number }) => `Issued the receipt for pickup ${number}`,
};

function createCollectionSchema({ isDonorOptional }, categoryNames) {
  const createDonorField = (schema) => (isDonorOptional ? fields.optional(schema) : schema);
  return z.object({
    completedDate: fields.localDate(),
    items: createItemLinesSchema(categoryNames),
    donorName: createDonorField(fields.text(DONOR_NAME_MAX_LENGTH)),
    email: createDonorField(fields.email()),
    wantsCertificate: fields.checkbox(),
  });
}

export function createCollectionRouter(context) {
  const router = createSectionRouter();

  for (const action of [COMPLETE_ACTION, RECEIPT_ACTION]) {
    router.get(`/pickups/:id/${action.name}`, async (request, response) => {
      const pickup = await requirePickup(context, request.params.id);
      if (!(await action.isAvailable(context, pickup))) {
        response.redirect(`/admin/pickups/${pickup.id}`);
        return;
      }
      const today = getLocalDate(context.clock.now());
      const knownDate = pickup.completedDate ?? pickup.scheduledDate ?? today;
      const form = {
        values: {
          ...pickup,
          items: pickup.collectedItems,
          completedDate: knownDate < today ? knownDate : today,
        },
      };
      const categoryNames = await listCategoryNames(context);
      response.render('pickups/collection', { action, pickup, categoryNames, form });
    });

    router.post(`/pickups/:id/${action.name}`, async (request, response) => {
      const pickup = await requirePickup(context, request.params.id);
      const categoryNames = await listCategoryNames(context);
      await submitForm(context, request, {
        schema: createCollectionSchema(action, categoryNames),
        problemFields: { invalid_completed_date: 'completedDate' },
        renderForm: (form) =>
          response.render('pickups/collection', { action, pickup, categoryNames, form }),
        async save(transaction, collection) {
          const savedPickup = await action.save(transaction, pickup.id, collection);
          return { summary: action.summarize(savedPickup), path: `/admin/pickups/${pickup.id}` };
        },
      });
    });
  }

  return router;
}
