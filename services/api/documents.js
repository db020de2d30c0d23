import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['HoursLetterPreview']>} */
export function previewHoursLetter({ from, to }) {
  return apiClient.get('/hours-letters/preview', { params: { from, to } });
}

/** @returns {Promise<Schemas['DownloadLink']>} */
export function createHoursLetter({ from, to }) {
  return apiClient.post('/hours-letters', { from, to });
}

/** @returns {Promise<Schemas['DownloadLink']>} */
export function createGivingStatement(taxYear) {
  return apiClient.post('/giving-statements', { taxYear });
}

/** @returns {Promise<Schemas['PickupCertificate']>} */
export function getPickupCertificate(pickupId) {
  return apiClient.get(`/pickups/${pickupId}/certificate`);
}

/** @returns {Promise<Schemas['DownloadLink']>} */
export function createCertificatePdfLink(pickupId) {
  return apiClient.post(`/pickups/${pickupId}/certificate/pdf-link`);
}
