import { formatLocalDate, getLocalDate, OPEN_PICKUP_STATUSES } from '@respruce/rules';
import { z } from 'zod';
import { findValidCertificate } from '../../features/documents/queries.js';
import { reencodeImage } from '../../features/files/images.js';
import { findPhotoFile } from '../../features/photos/queries.js';
import {
  canUpdateCollection,
  declinePickup,
  schedulePickup,
} from '../../features/pickups/decisions.js';
import { requirePickup } from '../../features/pickups/queries.js';
import { findReceipt } from '../../features/receipts/queries.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { createCollectionRouter } from './collectionRoutes.js';
import { PICKUP_LABELS } from './labels.js';
import { selectPickupQueue } from './queries.js';

const THUMBNAIL_SIDE_PIXELS = 200;
const SCHEDULE_SCHEMA = z.object({
  scheduledDate: fields.localDate(),
  scheduleNote: fields.optional(fields.text(300), ''),
});
const DECLINE_SCHEMA = z.object({ reason: fields.text(500) });

export function createPickupAdminRouter(context) {
  const router = createSectionRouter();

  async function renderPickup(response, id, failedForms) {
    const pickup = await requirePickup(context, id);
    response.render('pickups/detail', {
      pickup,
      labels: PICKUP_LABELS,
      today: getLocalDate(context.clock.now()),
      isOpen: OPEN_PICKUP_STATUSES.includes(pickup.status),
      needsReceipt: await canUpdateCollection(context, pickup),
      receipt: pickup.receiptId && (await findReceipt(context, pickup.receiptId)),
      certificate: await findValidCertificate(context, id),
      history: await listRecordHistory(context, `/admin/pickups/${id}`),
      scheduleForm: { values: { ...pickup, scheduledDate: pickup.pickupDate } },
      ...failedForms,
    });
  }

  async function requirePhotoFile(id) {
    return requireRecord(await findPhotoFile(context, id), `photo ${id}`);
  }

  router.get('/pickups', async (request, response) => {
    const filters = readFilters(request, PICKUP_LABELS);
    const page = await fetchListPage(request, selectPickupQueue(context, filters));
    response.render('pickups/list', { filters, page, labels: PICKUP_LABELS });
  });

  router.get('/pickups/photos/:id', async (request, response) => {
    const { contentType, content } = await requirePhotoFile(request.params.id);
    response.type(contentType).send(content);
  });

  router.get('/pickups/photos/:id/thumbnail', async (request, response) => {
    const file = await requirePhotoFile(request.params.id);
    const { contentType, content } = await reencodeImage(file.content, THUMBNAIL_SIDE_PIXELS);
    response.type(contentType).send(content);
  });

  router.get('/pickups/:id', (request, response) => renderPickup(response, request.params.id));

  router.post('/pickups/:id/schedule', async (request, response) => {
    const { id, number } = await requirePickup(context, request.params.id);
    await submitForm(context, request, {
      schema: SCHEDULE_SCHEMA,
      problemFields: { scheduled_date_in_past: 'scheduledDate' },
      renderForm: (scheduleForm) => renderPickup(response, id, { scheduleForm }),
      async save(transaction, schedule) {
        await schedulePickup(transaction, id, schedule);
        return {
          summary: `Scheduled pickup ${number} for ${formatLocalDate(schedule.scheduledDate)}`,
          path: `/admin/pickups/${id}`,
        };
      },
    });
  });

  router.post('/pickups/:id/decline', async (request, response) => {
    const { id, number } = await requirePickup(context, request.params.id);
    await submitForm(context, request, {
      schema: DECLINE_SCHEMA,
      renderForm: (declineForm) => renderPickup(response, id, { declineForm }),
      async save(transaction, { reason }) {
        await declinePickup(transaction, id, reason);
        return { summary: `Declined pickup ${number}`, path: `/admin/pickups/${id}` };
      },
    });
  });

  router.use(createCollectionRouter(context));
  return router;
}
