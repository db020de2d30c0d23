import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Organization']>} */
export function getOrganization() {
  return apiClient.get('/organization', { isAnonymous: true });
}
