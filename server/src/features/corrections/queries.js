import { fetchPage } from '../../http/pagination.js';

export function findCorrection({ database }, id) {
  return database('correctionRequests').where({ id }).first();
}

export function listCorrections({ database }, userId, page) {
  return fetchPage(database('correctionRequests').where({ userId }), 'createdAt', page);
}

/** Does nothing if a request with this id exists. */
export function insertCorrection({ database }, correction) {
  return database('correctionRequests').insert(correction).onConflict('id').ignore();
}

export async function updateCorrection({ database }, id, changes) {
  const [row] = await database('correctionRequests').where({ id }).update(changes).returning('*');
  return row;
}

export function deleteCorrections({ database }, userId) {
  return database('correctionRequests').where({ userId }).delete();
}
