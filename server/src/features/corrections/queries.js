import { insertRowIfAbsent, updateRow } from '../../database/rows.js';
import { fetchPage } from '../../http/pagination.js';

export function findCorrection({ database }, id) {
  return database('correctionRequests').where({ id }).first();
}

export function listCorrections({ database }, userId, page) {
  return fetchPage(database('correctionRequests').where({ userId }), 'createdAt', page);
}

export function insertCorrection(context, correction) {
  return insertRowIfAbsent(context, 'correctionRequests', correction);
}

export function updateCorrection(context, id, changes) {
  return updateRow(context, 'correctionRequests', { id }, changes);
}

export function deleteCorrections({ database }, userId) {
  return database('correctionRequests').where({ userId }).delete();
}
