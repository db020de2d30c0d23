import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['AcceptedCategory'][]>} */
export async function listAcceptedCategories() {
  const { items } = await apiClient.get('/accepted-categories', { isAnonymous: true });
  return items;
}
