import { removeDrive, saveDrive } from '../../features/documents/drives.js';
import { findDrive } from '../../features/documents/queries.js';
import { requirePickup } from '../../features/pickups/queries.js';
import { requireRecord } from '../../http/problems.js';
import { submitForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import { getCertificatePath } from './certificateRoutes.js';
import { createDriveSchema, DRIVE_LABELS } from './driveSchema.js';

export function createDriveRouter(context) {
  const router = createSectionRouter('pickupId');

  /** `drive` is undefined on the page that adds one. */
  async function loadRecords({ params: { pickupId, id } }) {
    return {
      pickup: await requirePickup(context, pickupId),
      drive: id && requireRecord(await findDrive(context, pickupId, id), `drive ${id}`),
      certificatePath: getCertificatePath(pickupId),
    };
  }

  async function showDrive(request, response) {
    const records = await loadRecords(request);
    response.render('documents/drive', {
      ...records,
      labels: DRIVE_LABELS,
      form: { values: records.drive },
    });
  }

  async function submitDrive(request, response) {
    const records = await loadRecords(request);
    const { pickup, drive, certificatePath } = records;
    await submitForm(context, request, {
      schema: createDriveSchema(context.clock.now()),
      problemFields: { duplicate_serial_number: 'serialNumber' },
      renderForm: (form) =>
        response.render('documents/drive', { ...records, labels: DRIVE_LABELS, form }),
      async save(transaction, values) {
        await saveDrive(transaction, pickup.id, { ...values, id: drive?.id });
        return {
          summary: `Saved drive ${values.serialNumber} for pickup ${pickup.number}`,
          path: certificatePath,
        };
      },
    });
  }

  router.get('/documents/certificates/:pickupId/drives/new', showDrive);
  router.post('/documents/certificates/:pickupId/drives/new', submitDrive);
  router.get('/documents/certificates/:pickupId/drives/:id', showDrive);
  router.post('/documents/certificates/:pickupId/drives/:id', submitDrive);

  router.post('/documents/certificates/:pickupId/drives/:id/delete', async (request) => {
    const { pickup, drive, certificatePath } = await loadRecords(request);
    await submitForm(context, request, {
      async save(transaction) {
        await removeDrive(transaction, pickup.id, drive.id);
        return {
          summary: `Removed drive ${drive.serialNumber} from pickup ${pickup.number}`,
          path: certificatePath,
        };
      },
    });
  });

  return router;
}
