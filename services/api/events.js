import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Event'][]>} */
export async function listEvents() {
  const { items } = await apiClient.get('/events', { isAnonymous: true });
  return items;
}
