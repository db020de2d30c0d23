import { selectPickups } from '../../features/pickups/queries.js';
import { matchDateRange, matchSearch } from '../lists/filters.js';

// Submitted, then scheduled, each by its date; then the rest, newest first. The expressions are
// those of the index pickups_queue_order.
const QUEUE_ORDER = `
  status <> 'submitted',
  case when status in ('submitted', 'scheduled') then pickup_date end,
  serial_number desc`;

export const NEEDS_RECEIPT_CONDITIONS = {
  status: 'completed',
  receiptId: null,
  anonymizedAt: null,
};

export function selectPickupQueue(context, { q, status, precision, from, to }) {
  const query = selectPickups(context)
    .where(matchSearch(['searchText'], q))
    .where(matchDateRange('pickupDate', { from, to }))
    .orderByRaw(QUEUE_ORDER);
  if (status) query.where(status === 'needs_receipt' ? NEEDS_RECEIPT_CONDITIONS : { status });
  if (precision) query.where({ addressPrecision: precision });
  return query;
}
