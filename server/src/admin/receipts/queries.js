import { matchDateRange, matchSearch } from '../lists/filters.js';

const RECEIPT_NUMBER_PATTERN = /^(?:R-?)?(\d{1,9})$/i;

export function selectReceipts({ database }, { q, status, source, from, to }) {
  const query = database('receipts')
    .where(matchDateRange('donationDate', { from, to }))
    .orderBy('donationDate', 'desc')
    .orderBy('serialNumber', 'desc');

  const serialNumber = RECEIPT_NUMBER_PATTERN.exec(q)?.[1];
  query.where(serialNumber ? { serialNumber } : matchSearch(['donorName', 'email'], q));
  if (source) query.where({ source });
  if (status === 'void') query.whereNotNull('voidedAt');
  else if (status) query.where({ emailStatus: status, voidedAt: null });
  return query;
}
