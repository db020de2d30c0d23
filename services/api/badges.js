import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['DownloadLink']>} */
export function createWalletPassLink() {
  return apiClient.post('/me/wallet-pass-link');
}

/**
 * @param {string} code The text of a scanned QR code.
 * @returns {Promise<import('./schema').components['schemas']['BadgeScan']>}
 */
export function scanBadge(code) {
  return apiClient.post('/badge-scans', { code });
}
