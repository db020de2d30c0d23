import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['AddressSuggestion'][]>} */
export async function suggestAddresses(text, signal) {
  const { items } = await apiClient.get('/geo/suggest', {
    params: { q: text },
    signal,
    isAnonymous: true,
  });
  return items;
}

/** @returns {Promise<import('./schema').components['schemas']['CheckedAddress']>} */
export function checkAddress(address) {
  return apiClient.post('/geo/check', { address }, { isAnonymous: true });
}
