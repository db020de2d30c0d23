import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['EquipmentRequest'][], nextCursor?: string }>} */
export function listEquipmentRequests(cursor) {
  return apiClient.get('/equipment-requests', { params: { cursor } });
}

/** @returns {Promise<Schemas['EquipmentRequest']>} */
export function getEquipmentRequest(id) {
  return apiClient.get(`/equipment-requests/${encodeURIComponent(id)}`);
}

/**
 * @param {Schemas['NewEquipmentRequest']} equipmentRequest
 * @returns {Promise<Schemas['EquipmentRequest']>}
 */
export function createEquipmentRequest(equipmentRequest) {
  return apiClient.post('/equipment-requests', equipmentRequest);
}

/** @returns {Promise<Schemas['EquipmentRequest']>} */
export function cancelEquipmentRequest(id) {
  return apiClient.post(`/equipment-requests/${encodeURIComponent(id)}/cancel`);
}
