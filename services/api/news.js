import { apiClient } from './client';

// A page holds whole posts, so that they can be read offline.
const PAGE_SIZE = 10;

/** @returns {Promise<import('./schema').components['schemas']['NewsPostPage']>} */
export function listNewsPosts(cursor) {
  return apiClient.get('/news', { params: { cursor, limit: PAGE_SIZE }, isAnonymous: true });
}

/** @returns {Promise<import('./schema').components['schemas']['NewsPost']>} */
export function getNewsPost(id) {
  return apiClient.get(`/news/${encodeURIComponent(id)}`, { isAnonymous: true });
}
