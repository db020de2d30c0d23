import { apiClient, JPEG_UPLOAD_CONFIG } from './client';

/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export function getAccount() {
  return apiClient.get('/me');
}

/** @returns {Promise<void>} */
export function deleteAccount() {
  return apiClient.delete('/me');
}

/**
 * @param {import('./schema').components['schemas']['PasswordRequest']} passwordRequest
 * @returns {Promise<User>}
 */
export function setPassword(passwordRequest) {
  return apiClient.put('/me/password', passwordRequest);
}

/**
 * @param {ArrayBuffer} jpegBytes
 * @returns {Promise<User>}
 */
export function setBadgePhoto(jpegBytes) {
  return apiClient.put('/me/photo', jpegBytes, JPEG_UPLOAD_CONFIG);
}

/** @returns {Promise<User>} */
export function deleteBadgePhoto() {
  return apiClient.delete('/me/photo');
}
