import { runInTransaction } from '../../src/context.js';
import { getOrganization } from '../../src/features/organization/queries.js';
import { loadSampleAddresses } from './addresses.js';
import { loadSampleApplications } from './applications.js';
import { loadSampleContent } from './content.js';
import { loadSampleDocuments } from './documents.js';
import { loadSampleEquipmentRequests } from './equipmentRequests.js';
import { loadSampleLocations } from './locations.js';
import { loadSampleNotifications } from './notifications.js';
import { loadSampleOrganization } from './organization.js';
import { loadSamplePickups } from './pickups.js';
import { loadSampleReceipts } from './receipts.js';
import { loadSampleShifts } from './shifts.js';
import { loadSampleUsers } from './users.js';

/** Loads fictional data, dated relative to today, into a database that has not been set up. */
export async function loadSampleData(context) {
  const { legalName } = await getOrganization(context);
  if (legalName) return;

  await runInTransaction(context, async (transaction) => {
    await loadSampleOrganization(transaction);
    await loadSampleLocations(transaction);
    await loadSampleAddresses(transaction);
    await loadSampleContent(transaction);
    await loadSampleApplications(transaction);
    const users = await loadSampleUsers(transaction);
    await loadSampleReceipts(transaction, users);
    await loadSampleShifts(transaction, users);
    await loadSamplePickups(transaction, users);
    await loadSampleEquipmentRequests(transaction, users);
    await loadSampleNotifications(transaction, users);
    await loadSampleDocuments(transaction, users);

    // Discards the mail that the services queued, so that MailDev starts empty.
    await transaction.database.raw(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    await transaction
      .database('receipts')
      .where({ emailStatus: 'queued' })
      .update({ emailStatus: 'sent' });
  });
}
