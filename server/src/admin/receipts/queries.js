import { isValidEmail, normalizeEmail } from '@respruce/rules';
import { matchDateRange, matchSearch } from '../lists/filters.js';

const RECEIPT_NUMBER_PATTERN = /^(?:R-?)?(\d{1,9})$/i;

function matchReceiptSearch(searchText) {
  const serialNumber = RECEIPT_NUMBER_PATTERN.exec(searchText)?.[1];
  if (serialNumber) return { serialNumber };
  if (isValidEmail(searchText)) return { email: normalizeEmail(searchText) };
  return matchSearch(['donorName', 'email'], searchText);
}

export function selectReceipts({ database }, { q, status, source, from, to }) {
  const query = database('receipts')
    .where(matchReceiptSearch(q))
    .where(matchDateRange('donationDate', { from, to }))
    .orderBy('donationDate', 'desc')
    .orderBy('serialNumber', 'desc');

  if (source) query.where({ source });
  if (status === 'void') query.whereNotNull('voidedAt');
  else if (status) query.where({ emailStatus: status, voidedAt: null });
  return query;
}
