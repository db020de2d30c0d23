export const RECEIPT_RADIUS_METERS = 300;
export const RECEIPT_MAX_AGE_DAYS = 7;
export const RECEIPT_MAX_LINE_COUNT = 50;
export const RECEIPT_MAX_QUANTITY = 99;
export const RECEIPT_DESCRIPTION_MAX_LENGTH = 200;
export const DONOR_NAME_MAX_LENGTH = 120;

export const ITEM_CONDITION_LABELS = { working: 'Working', not_working: 'Not working' };

/** The statements that a written acknowledgment of a noncash gift carries. */
export const TAX_STATEMENTS = [
  'No goods or services were provided in return for this donation.',
  'Donations are tax-deductible as far as the law allows. The donor is responsible for setting the value of donated items.',
  'If your deduction for all noncash gifts this year is over $500, file IRS Form 8283 with your return.',
];

export function countReceiptItems(items) {
  return items.reduce((total, item) => total + item.qty, 0);
}
