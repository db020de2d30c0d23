import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Newsletter'][]>} */
export async function listNewsletters() {
  const { items } = await apiClient.get('/newsletters', { isAnonymous: true });
  return items;
}
