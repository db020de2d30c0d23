import { updateRow } from '../../database/rows.js';

export function findDocument({ database }, conditions) {
  return database('documents').where(conditions).first();
}

export function findValidCertificate(context, pickupId) {
  return findDocument(context, { pickupId, voidedAt: null });
}

/** Returns the new row, or undefined if a valid document has the same content hash. */
export async function insertDocument({ database }, document, recordIds) {
  const [row] = await database('documents')
    .insert(document)
    .onConflict(database.raw('(content_hash) where voided_at is null'))
    .ignore()
    .returning('*');
  if (row) {
    await database.raw('insert into document_sources select ?, unnest(?::uuid[])', [
      row.id,
      recordIds,
    ]);
  }
  return row;
}

export function updateDocument(context, conditions, changes) {
  return updateRow(context, 'documents', conditions, changes);
}

/** Lists the numbers of the documents that a change to `recordId` voided in `transaction`. */
export function listNewlyVoidedNumbers(transaction, recordId) {
  // The trigger writes now(), which is constant within a transaction.
  return transaction
    .database('documents')
    .join('documentSources', 'documentId', 'id')
    .where({ recordId })
    .whereRaw('voided_at = now()')
    .orderBy('serialNumber')
    .pluck('number');
}

/** Lists the shifts that began from `from` through `to`, each with `hasPendingCorrection`. */
export function listShiftsInRange({ database }, userId, { from, to }) {
  return database('shifts')
    .where({ userId })
    .whereBetween('localDate', [from, to])
    .orderBy('clockIn')
    .select(
      '*',
      database.raw(`exists (
        select from correction_requests where shift_id = shifts.id and status = 'pending'
      ) as has_pending_correction`),
    );
}

export function listDrives({ database }, pickupId) {
  return database('drives').where({ pickupId }).orderBy('sortOrder');
}

export function findDrive({ database }, pickupId, id) {
  return database('drives').where({ pickupId, id }).first();
}

/** Inserts drives, and replaces those whose `id` is stored. */
export function upsertDrives({ database }, drives) {
  return database('drives').insert(drives).onConflict('id').merge();
}

export function deleteDrive({ database }, pickupId, id) {
  return database('drives').where({ pickupId, id }).delete();
}
