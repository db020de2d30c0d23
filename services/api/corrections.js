import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['NewCorrectionRequest']} correction
 * @returns {Promise<Schemas['CorrectionRequest']>}
 */
export function createCorrectionRequest(correction) {
  return apiClient.post('/correction-requests', correction);
}

/** @returns {Promise<{ items: Schemas['CorrectionRequest'][], nextCursor?: string }>} */
export function listCorrectionRequests(cursor) {
  return apiClient.get('/correction-requests', { params: { cursor } });
}
