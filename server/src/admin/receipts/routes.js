import { z } from 'zod';
import { renderReceiptFile } from '../../features/receipts/content.js';
import { findReceipt } from '../../features/receipts/queries.js';
import { resendReceipt, voidReceipt } from '../../features/receipts/service.js';
import { enqueueVoidNotice } from '../../features/receipts/voidNotice.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { createIssueReceiptRouter } from './issueRoutes.js';
import { RECEIPT_SOURCE_LABELS, RECEIPT_STATUS_LABELS } from './labels.js';
import { selectReceipts } from './queries.js';

const LABELS = { status: RECEIPT_STATUS_LABELS, source: RECEIPT_SOURCE_LABELS };
const RESEND_SCHEMA = z.object({ email: fields.email() });
const VOID_SCHEMA = z.object({ reason: fields.text(500) });

export function createReceiptAdminRouter(context) {
  const router = createSectionRouter();
  router.use(createIssueReceiptRouter(context));

  async function requireReceipt(id) {
    return requireRecord(await findReceipt(context, id), `receipt ${id}`);
  }

  async function renderReceipt(response, id, failedForms) {
    const receipt = await requireReceipt(id);
    response.render('receipts/detail', {
      receipt,
      labels: LABELS,
      history: await listRecordHistory(context, `/admin/receipts/${id}`),
      resendForm: { values: receipt },
      ...failedForms,
    });
  }

  router.get('/receipts', async (request, response) => {
    const filters = readFilters(request, LABELS);
    const page = await fetchListPage(request, selectReceipts(context, filters));
    response.render('receipts/list', { filters, page, labels: LABELS });
  });

  router.get('/receipts/:id', (request, response) => renderReceipt(response, request.params.id));

  router.get('/receipts/:id/pdf', async (request, response) => {
    const file = await renderReceiptFile(context, await requireReceipt(request.params.id));
    response.attachment(file.fileName).send(file.content);
  });

  router.post('/receipts/:id/resend', async (request, response) => {
    const { id, number, email: previousEmail } = await requireReceipt(request.params.id);
    await submitForm(context, request, {
      schema: RESEND_SCHEMA,
      renderForm: (resendForm) => renderReceipt(response, id, { resendForm }),
      async save(transaction, { email }) {
        await resendReceipt(transaction, id, email);
        return {
          summary: `Queued receipt ${number} to be sent again`,
          note: email === previousEmail ? null : 'The e-mail address was corrected.',
          path: `/admin/receipts/${id}`,
        };
      },
    });
  });

  router.post('/receipts/:id/void', async (request, response) => {
    const { id, number } = await requireReceipt(request.params.id);
    await submitForm(context, request, {
      schema: VOID_SCHEMA,
      renderForm: (voidForm) => renderReceipt(response, id, { voidForm }),
      async save(transaction, { reason }) {
        const receipt = await voidReceipt(transaction, id, reason);
        await enqueueVoidNotice(transaction, receipt);
        return { summary: `Voided receipt ${number}`, note: reason, path: `/admin/receipts/${id}` };
      },
    });
  });

  return router;
}
