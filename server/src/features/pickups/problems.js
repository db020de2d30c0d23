export const INVALID_PHONE = {
  status: 422,
  code: 'invalid_phone',
  title: 'That is not a 10-digit phone number.',
};
export const INVALID_PICKUP_DATE = {
  status: 422,
  code: 'invalid_pickup_date',
  title: 'The preferred date must be between 2 days and a year from today.',
};
export const UNKNOWN_PHOTO = {
  status: 422,
  code: 'unknown_photo',
  title: 'A photo has not been uploaded, or belongs to another pickup.',
};
export const SCHEDULED_DATE_IN_PAST = {
  status: 422,
  code: 'scheduled_date_in_past',
  title: 'Choose today or a later date.',
};
export const INVALID_COMPLETED_DATE = {
  status: 422,
  code: 'invalid_completed_date',
  title: 'Choose a date between the day of the request and today.',
};
