import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['VideoPage']>} */
export function listVideos(cursor) {
  return apiClient.get('/videos', { params: { cursor }, isAnonymous: true });
}

/** @returns {Promise<import('./schema').components['schemas']['Video']>} */
export function getVideo(id) {
  return apiClient.get(`/videos/${encodeURIComponent(id)}`, { isAnonymous: true });
}
