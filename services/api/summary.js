import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['VolunteerSummary']>} */
export function getVolunteerSummary() {
  return apiClient.get('/summary');
}
