import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Pickup']} Pickup */

/**
 * @param {import('./schema').components['schemas']['PickupRequest']} pickupRequest
 * @returns {Promise<Pickup>}
 */
export function createPickup(pickupRequest) {
  return apiClient.post('/pickups', pickupRequest);
}

/** @returns {Promise<{ items: Pickup[], nextCursor?: string }>} */
export function listPickups(cursor) {
  return apiClient.get('/pickups', { params: { cursor } });
}

/** @returns {Promise<Pickup>} */
export function getPickup(id) {
  return apiClient.get(`/pickups/${encodeURIComponent(id)}`);
}
