import { insertRowIfAbsent } from '../../database/rows.js';
import { fetchPage } from '../../http/pagination.js';

export function listEquipmentRequests({ database }, userId, page) {
  return fetchPage(database('equipmentRequests').where({ userId }), 'createdAt', page);
}

export function findEquipmentRequest({ database }, conditions) {
  return database('equipmentRequests').where(conditions).first();
}

export function insertEquipmentRequest(context, equipmentRequest) {
  return insertRowIfAbsent(context, 'equipmentRequests', equipmentRequest);
}

/** Updates and returns the requests that match `conditions` and have one of `sourceStatuses`. */
export function updateEquipmentStatus({ database }, conditions, sourceStatuses, changes) {
  return database('equipmentRequests')
    .where(conditions)
    .whereIn('status', sourceStatuses)
    .update(changes)
    .returning('*');
}

export function anonymizeEquipmentRequests({ database }, userId) {
  return database('equipmentRequests')
    .where({ userId })
    .update({ userId: null, requestHash: null, purpose: '', staffNote: '' });
}
