import { apiClient } from './client';

/**
 * @param {import('./schema').components['schemas']['ApplicationRequest']} application
 * @returns {Promise<import('./schema').components['schemas']['Application']>}
 */
export function createApplication(application) {
  return apiClient.post('/applications', application, { isAnonymous: true });
}
