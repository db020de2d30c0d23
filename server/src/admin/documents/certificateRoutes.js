import { DONOR_NAME_MAX_LENGTH, formatCount } from '@respruce/rules';
import { z } from 'zod';
import { sendCsv } from '../../csv/sendCsv.js';
import { issueCertificate } from '../../features/documents/certificates.js';
import { hasResult, importDrives } from '../../features/documents/drives.js';
import { findValidCertificate, listDrives } from '../../features/documents/queries.js';
import { requirePickup } from '../../features/pickups/queries.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { IMPORT_FILE_MAX_BYTES } from '../forms/parsers.js';
import { submitForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import { DRIVE_LABELS } from './driveSchema.js';
import { DRIVE_COLUMNS, readDriveCsv } from './readDriveCsv.js';

const IMPORT_SCHEMA = z.object({ file: fields.file(IMPORT_FILE_MAX_BYTES) });
const ISSUE_SCHEMA = z.object({
  donorName: fields.line(DONOR_NAME_MAX_LENGTH),
  email: fields.optional(fields.email()),
});

export function getCertificatePath(pickupId) {
  return `/admin/documents/certificates/${pickupId}`;
}

export function createCertificateRouter(context) {
  const router = createSectionRouter('pickupId');

  async function renderCertificate({ params: { pickupId }, res: response }, failedForms) {
    const pickup = await requirePickup(context, pickupId);
    const drives = await listDrives(context, pickupId);
    const path = getCertificatePath(pickupId);
    response.render('documents/certificate', {
      path,
      pickup,
      labels: DRIVE_LABELS,
      drives: drives.map((drive) => ({ ...drive, hasResult: hasResult(drive) })),
      finishedCount: drives.filter(hasResult).length,
      certificate: await findValidCertificate(context, pickupId),
      history: await listRecordHistory(context, path),
      issueForm: { values: pickup },
      ...failedForms,
    });
  }

  router.get('/documents/drive-template', (_request, response) => {
    const columns = DRIVE_COLUMNS.map(({ key, label }) => [label, (drive) => drive[key]]);
    return sendCsv(response, 'drives.csv', Object.fromEntries(columns), []);
  });

  router.get('/documents/certificates/:pickupId', (request) => renderCertificate(request));

  router.post('/documents/certificates/:pickupId/import', async (request) => {
    const { id, number } = await requirePickup(context, request.params.pickupId);
    await submitForm(context, request, {
      schema: IMPORT_SCHEMA,
      problemFields: { unreadable_file: 'file', too_many_drives: 'file' },
      renderForm: (importForm) => renderCertificate(request, { importForm }),
      async save(transaction, { file }) {
        const { drives, ignoredHeaders } = readDriveCsv(file.buffer, context.clock.now());
        const { addedCount, updatedCount } = await importDrives(transaction, id, drives);
        const ignoredText =
          ignoredHeaders.length > 0 ? `. Ignored columns: ${ignoredHeaders.join(', ')}` : '';
        return {
          summary: `Added ${formatCount(addedCount, 'drive')} and updated ${updatedCount} for pickup ${number}${ignoredText}`,
          path: getCertificatePath(id),
        };
      },
    });
  });

  router.post('/documents/certificates/:pickupId/issue', (request) =>
    submitForm(context, request, {
      schema: ISSUE_SCHEMA,
      renderForm: (issueForm) => renderCertificate(request, { issueForm }),
      async save(transaction, recipient) {
        const { id, number } = await issueCertificate(
          transaction,
          request.params.pickupId,
          recipient,
        );
        return { summary: `Issued certificate ${number}`, path: `/admin/documents/${id}` };
      },
    }),
  );

  return router;
}
