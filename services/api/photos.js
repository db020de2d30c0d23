import { apiClient, getCredentialHeaders, JPEG_UPLOAD_CONFIG } from './client';

/**
 * @param {ArrayBuffer} jpegBytes
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<import('./schema').components['responses']['UploadedPhoto']['content']['application/json']>}
 */
export function uploadPhoto(id, jpegBytes, onProgress) {
  return apiClient.put(`/photos/${id}`, jpegBytes, {
    ...JPEG_UPLOAD_CONFIG,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** @returns {import('expo-image').ImageSource} */
export function getPhotoSource(id) {
  return { uri: apiClient.getUri({ url: `/photos/${id}` }), headers: getCredentialHeaders() };
}
