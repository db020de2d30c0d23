import { ALL_TIME_START_DATE, getLocalDate } from '@respruce/rules';
import { issueCertificate } from '../../src/features/documents/certificates.js';
import { importDrives } from '../../src/features/documents/drives.js';
import { issueGivingStatement } from '../../src/features/documents/givingStatements.js';
import { issueHoursLetter, previewHoursLetter } from '../../src/features/documents/hoursLetters.js';
import { voidDocument } from '../../src/features/documents/service.js';
import { sumVisibleReceiptsByYear } from '../../src/features/receipts/queries.js';

const DRIVE_COUNT = 8;
const DRIVE_TYPES = [
  {
    make: 'Seagate',
    model: 'BarraCuda 1 TB',
    mediaType: 'HDD',
    method: 'clear',
    tool: 'nwipe 0.37',
  },
  {
    make: 'Samsung',
    model: '860 EVO 500 GB',
    mediaType: 'SSD',
    method: 'purge',
    tool: 'hdparm 9.65',
  },
  {
    make: 'Toshiba',
    model: 'DT01 500 GB',
    mediaType: 'HDD',
    method: 'destroy',
    tool: 'Drive shredder',
  },
];

async function loadHoursLetters(context, volunteers) {
  const range = { from: ALL_TIME_START_DATE, to: getLocalDate(context.clock.now()) };
  const letters = [];
  for (const { id } of volunteers) {
    const { shiftCount } = await previewHoursLetter(context, id, range);
    if (shiftCount > 0) letters.push(await issueHoursLetter(context, id, range));
  }
  if (letters.length > 1) await voidDocument(context, letters[0].id, 'Sent to the wrong school.');
}

/** Issues the oldest requested certificate, and leaves any other for staff to issue. */
async function loadCertificate(context, technician) {
  const pickup = await context
    .database('pickups')
    .where({ status: 'completed', wantsCertificate: true })
    .orderBy('completedDate')
    .first();
  const drives = Array.from({ length: DRIVE_COUNT }, (_, index) => ({
    ...DRIVE_TYPES[index % DRIVE_TYPES.length],
    serialNumber: `Z9A${(48_211_907 + index * 71_333).toString(36).toUpperCase()}`,
    verification: 'passed',
    technician: technician.displayName,
    sanitizedOn: pickup.completedDate,
  }));
  await importDrives(context, pickup.id, drives);
  await issueCertificate(context, pickup.id, pickup);
}

export async function loadSampleDocuments(context, { volunteer, others }) {
  await loadHoursLetters(context, [...others.slice(0, 4), volunteer]);

  const viewer = { owner: { userId: volunteer.id, installationHash: null }, user: volunteer };
  for (const { taxYear } of await sumVisibleReceiptsByYear(context, viewer)) {
    await issueGivingStatement(context, viewer, taxYear);
  }
  await loadCertificate(context, others[1]);
}
