export const RECEIPT_STATUS_LABELS = {
  sent: 'Sent',
  queued: 'Sending',
  failed: 'Not delivered',
  void: 'Void',
};

export const RECEIPT_SOURCE_LABELS = {
  site: 'Drop-off',
  pickup: 'Pickup',
  event: 'Event',
  walk_in: 'Walk-in',
};
