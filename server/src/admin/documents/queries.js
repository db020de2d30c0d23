import { matchDateRange, matchSearch } from '../lists/filters.js';

const DOCUMENT_NUMBER_PATTERN = /^(?:D-?)?(\d{1,9})$/i;
const MAX_WAITING_PICKUP_COUNT = 20;

export function selectDocuments({ database }, { q, kind, status, from, to }) {
  const query = database('documents')
    .select('id', 'number', 'kind', 'subjectName', 'issueDate', 'voidedAt')
    .where(matchDateRange('issueDate', { from, to }))
    .orderBy('issueDate', 'desc')
    .orderBy('serialNumber', 'desc');

  const serialNumber = DOCUMENT_NUMBER_PATTERN.exec(q)?.[1];
  query.where(serialNumber ? { serialNumber } : matchSearch(['subjectName'], q));
  if (kind) query.where({ kind });
  if (status === 'void') query.whereNotNull('voidedAt');
  if (status === 'valid') query.whereNull('voidedAt');
  return query;
}

/** Lists the collected pickups whose requested certificate is not issued, oldest first. */
export function listPickupsAwaitingCertificate({ database }) {
  return database('pickups')
    .where({ status: 'completed', wantsCertificate: true })
    .whereNotExists(
      database('documents').where({ pickupId: database.ref('pickups.id'), voidedAt: null }),
    )
    .orderBy(['completedDate', 'serialNumber'])
    .limit(MAX_WAITING_PICKUP_COUNT);
}
