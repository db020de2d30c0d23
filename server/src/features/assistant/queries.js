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

export async function updateFaqEntry({ database }, id, changes) {
  const [row] = await database('faqEntries').where({ id }).update(changes).returning('*');
  return row;
}

export function deleteFaqEntry({ database }, id) {
  return database('faqEntries').where({ id }).delete();
}

export function listTownNames({ database }) {
  return database('localities').where({ isBundled: true }).distinct().pluck('name');
}
