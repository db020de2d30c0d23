export const EQUIPMENT_MAX_QUANTITY = 500;
export const EQUIPMENT_ORG_MAX_LENGTH = 120;
export const EQUIPMENT_ITEM_TYPE_MAX_LENGTH = 60;
export const EQUIPMENT_PURPOSE_MAX_LENGTH = 1000;

export const EQUIPMENT_STATUS_LABELS = {
  submitted: 'Submitted',
  approved: 'Approved',
  fulfilled: 'Fulfilled',
  declined: 'Declined',
  cancelled: 'Canceled',
};

/** For each status, the statuses from which a request can reach it. */
export const EQUIPMENT_SOURCE_STATUSES = {
  approved: ['submitted'],
  declined: ['submitted', 'approved'],
  fulfilled: ['approved'],
  cancelled: ['submitted'],
};

export function canChangeEquipmentStatus({ status }, newStatus) {
  return EQUIPMENT_SOURCE_STATUSES[newStatus].includes(status);
}

/** Returns text such as "12 × Laptops". */
export function formatEquipmentItems({ qty, itemType }) {
  return `${qty} × ${itemType}`;
}
