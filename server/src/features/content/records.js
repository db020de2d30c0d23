// Storage for news posts, newsletters and videos: rows that own public files.
import { runInTransaction } from '../../context.js';
import { acquireAdvisoryLock } from '../../database/acquireAdvisoryLock.js';
import { requireRecord } from '../../http/problems.js';
import { reencodeImage } from '../files/images.js';
import { deleteFile, insertFile } from '../files/queries.js';

const COVER_MAX_SIDE_PIXELS = 1280;
const FILE_COLUMNS = ['coverFileId', 'pdfFileId'];

async function deleteReplacedFiles(context, previousRow, currentRow) {
  for (const column of FILE_COLUMNS) {
    const fileId = previousRow[column];
    if (fileId && fileId !== currentRow?.[column]) await deleteFile(context, fileId);
  }
}

async function storeCover(context, cover) {
  if (cover === undefined) return {};
  if (cover === null) return { coverFileId: null };
  const image = await reencodeImage(cover, COVER_MAX_SIDE_PIXELS);
  return { coverFileId: await insertFile(context, { ...image, isPublic: true }) };
}

/**
 * Updates row `id` of `table`, or inserts it with `initialColumns`, and deletes the files that it
 * no longer uses. `cover` is image bytes, null to remove the cover, or undefined to keep it.
 */
export function saveContentRecord(context, table, { id, cover, ...columns }, initialColumns) {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    // A row lock cannot cover a row that a repeated submission is about to insert.
    await acquireAdvisoryLock(transaction, id);
    const previousRow = await database(table).where({ id }).first();
    const changes = { ...columns, ...(await storeCover(transaction, cover)) };

    const [row] = previousRow
      ? await database(table).where({ id }).update(changes, '*')
      : await database(table).insert({ id, ...initialColumns, ...changes }, '*');
    if (previousRow) await deleteReplacedFiles(transaction, previousRow, row);
    return row;
  });
}

/** Deletes row `id` of `table` with its files, and returns the row. */
export function deleteContentRecord(context, table, id) {
  return runInTransaction(context, async (transaction) => {
    const [row] = await transaction.database(table).where({ id }).delete('*');
    await deleteReplacedFiles(transaction, requireRecord(row, `${table} row ${id}`), null);
    return row;
  });
}
