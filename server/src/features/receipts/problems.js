export const UNKNOWN_LOCATION = {
  status: 422,
  code: 'unknown_location',
  title: 'That drop-off site is not active.',
};
export const UNKNOWN_CATEGORY = {
  status: 422,
  code: 'unknown_category',
  title: 'An item is not in the list of accepted categories.',
};
export const TOO_FAR_FROM_SITE = {
  status: 422,
  code: 'too_far_from_site',
  title: 'Receipts are available at the drop-off site only.',
};
export const DONATION_TOO_OLD = {
  status: 422,
  code: 'donation_too_old',
  title: 'The donation is more than 7 days old.',
};
export const DONATION_IN_FUTURE = {
  status: 422,
  code: 'donation_in_future',
  title: 'The donation date is in the future.',
};
export const RECEIPT_VOID = { status: 409, code: 'receipt_void', title: 'This receipt is void.' };
