import { updateRow } from '../../database/rows.js';

export function listFaqEntries({ database }) {
  return database('faqEntries').orderBy('sortOrder');
}

export function findFaqEntry({ database }, id) {
  return database('faqEntries').where({ id }).first();
}

export async function insertFaqEntry({ database }, entry) {
  const [row] = await database('faqEntries').insert(entry).returning('*');
  return row;
}

export function updateFaqEntry(context, id, changes) {
  return updateRow(context, 'faqEntries', { id }, changes);
}

export function deleteFaqEntry({ database }, id) {
  return database('faqEntries').where({ id }).delete();
}

export function listTownNames({ database }) {
  return database('localities').where({ isBundled: true }).distinct().pluck('name');
}
