import { apiClient, getCredentialHeaders } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * With `asGuest`, the receipt belongs to the installation even if someone has signed in since.
 *
 * @param {Schemas['ReceiptRequest']} request
 * @returns {Promise<Schemas['Receipt']>}
 */
export function createReceipt(request, { asGuest }) {
  const { Authorization, ...guestHeaders } = getCredentialHeaders();
  return apiClient.post('/receipts', request, { isAnonymous: asGuest, headers: guestHeaders });
}

/** @returns {Promise<{ items: Schemas['Receipt'][], nextCursor?: string }>} */
export function listReceipts(cursor) {
  return apiClient.get('/receipts', { params: { cursor } });
}

/** @returns {Promise<Schemas['ReceiptTotal'][]>} */
export async function listReceiptTotals() {
  const { items } = await apiClient.get('/receipt-totals');
  return items;
}

/** @returns {Promise<Schemas['Receipt']>} */
export function getReceipt(id) {
  return apiClient.get(`/receipts/${encodeURIComponent(id)}`);
}

/** @returns {Promise<Schemas['Receipt']>} */
export function retryReceiptEmail(id) {
  return apiClient.post(`/receipts/${id}/retry`);
}

/** @returns {Promise<Schemas['DownloadLink']>} */
export function createReceiptPdfLink(id) {
  return apiClient.post(`/receipts/${id}/pdf-link`);
}
