import { DOCUMENT_TITLES } from '@respruce/rules';
import { z } from 'zod';
import { listDocumentDetails, renderDocumentFile } from '../../features/documents/content/index.js';
import { findDocument } from '../../features/documents/queries.js';
import { voidDocument } from '../../features/documents/service.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { createCertificateRouter } from './certificateRoutes.js';
import { createDriveRouter } from './driveRoutes.js';
import { listPickupsAwaitingCertificate, selectDocuments } from './queries.js';

const LABELS = { kind: DOCUMENT_TITLES, status: { valid: 'Valid', void: 'Void' } };
const VOID_SCHEMA = z.object({ reason: fields.text(500) });

export function createDocumentAdminRouter(context) {
  const router = createSectionRouter();
  router.use(createCertificateRouter(context), createDriveRouter(context));

  async function requireDocument({ params: { id } }) {
    return requireRecord(await findDocument(context, { id }), `document ${id}`);
  }

  async function renderDocument(request, voidForm) {
    const document = await requireDocument(request);
    request.res.render('documents/detail', {
      document,
      voidForm,
      labels: LABELS,
      details: listDocumentDetails(document).map(({ label, value }) => [label, value]),
      history: await listRecordHistory(context, `/admin/documents/${document.id}`),
    });
  }

  router.get('/documents', async (request, response) => {
    const filters = readFilters(request, LABELS);
    response.render('documents/list', {
      filters,
      labels: LABELS,
      page: await fetchListPage(request, selectDocuments(context, filters)),
      waitingPickups: await listPickupsAwaitingCertificate(context),
    });
  });

  router.get('/documents/:id', (request) => renderDocument(request));

  router.get('/documents/:id/pdf', async (request, response) => {
    const file = await renderDocumentFile(context, await requireDocument(request));
    response.attachment(file.fileName).send(file.content);
  });

  router.post('/documents/:id/void', async (request) => {
    const { id, number } = await requireDocument(request);
    await submitForm(context, request, {
      schema: VOID_SCHEMA,
      renderForm: (voidForm) => renderDocument(request, voidForm),
      async save(transaction, { reason }) {
        await voidDocument(transaction, id, reason);
        return {
          summary: `Voided document ${number}`,
          note: reason,
          path: `/admin/documents/${id}`,
        };
      },
    });
  });

  return router;
}
