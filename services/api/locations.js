import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Location'][]>} */
export async function listLocations() {
  const { items } = await apiClient.get('/locations', { isAnonymous: true });
  return items;
}

/** @returns {Promise<Schemas['PlaceRating']>} */
export function getLocationRating(locationId) {
  return apiClient.get(`/locations/${locationId}/rating`, { isAnonymous: true });
}
