export const INVALID_DATE_RANGE = {
  status: 422,
  code: 'invalid_date_range',
  title: 'The first date is after the last date.',
};
export const NO_ELIGIBLE_SHIFTS = {
  status: 422,
  code: 'no_eligible_shifts',
  title: 'No shift in these dates can go in a letter.',
};
export const NO_ELIGIBLE_RECEIPTS = {
  status: 422,
  code: 'no_eligible_receipts',
  title: 'There are no valid receipts in that year.',
};
export const DOCUMENT_VOID = {
  status: 409,
  code: 'document_void',
  title: 'This document is already void.',
};
export const PICKUP_NOT_COMPLETED = {
  status: 409,
  code: 'pickup_not_completed',
  title: 'Mark the pickup as collected first.',
};
export const CERTIFICATE_ISSUED = {
  status: 409,
  code: 'certificate_issued',
  title: 'The certificate has been issued. Void it to make a change.',
};
export const DRIVES_INCOMPLETE = {
  status: 409,
  code: 'drives_incomplete',
  title: 'A certificate needs at least one drive, and a passed result for every drive.',
};
export const DUPLICATE_SERIAL_NUMBER = {
  status: 409,
  code: 'duplicate_serial_number',
  title: 'Another drive in this pickup has this serial number.',
};
export const TOO_MANY_DRIVES = {
  status: 422,
  code: 'too_many_drives',
  title: 'A certificate can list at most 1,000 drives.',
};
