import { INVALID_REQUEST, Problem } from './problems.js';
import { isDateTime, isUuid } from './requestValidation.js';

function encodeCursor(instant, id) {
  return Buffer.from(`${instant.toISOString()} ${id}`).toString('base64url');
}

function decodeCursor(cursor) {
  const [instant, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (!isDateTime(instant) || !isUuid(id)) {
    throw new Problem(INVALID_REQUEST, 'cursor must be the nextCursor of an earlier response');
  }
  return [instant, id];
}

/**
 * Runs a knex query one page at a time, newest first, and returns `{ items, nextCursor? }`.
 * `timestampColumn` must hold whole milliseconds, as every value written from a Date does.
 */
export async function fetchPage(query, timestampColumn, { cursor, limit }) {
  if (cursor) query.whereRaw('(??, id) < (?, ?)', [timestampColumn, ...decodeCursor(cursor)]);
  const rows = await query
    .orderBy(timestampColumn, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (rows.length <= limit) return { items: rows };
  const lastRow = rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: encodeCursor(lastRow[timestampColumn], lastRow.id),
  };
}
