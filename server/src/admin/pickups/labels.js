import { PICKUP_STATUS_LABELS } from '@respruce/rules';

export const PICKUP_LABELS = {
  status: { ...PICKUP_STATUS_LABELS, needs_receipt: 'Needs a receipt' },
  precision: { address: 'Exact address', street: 'Street only', locality: 'Town only' },
};
