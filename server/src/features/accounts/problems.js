export const EMAIL_TAKEN = {
  status: 409,
  code: 'email_taken',
  title: 'Someone already has an account with that e-mail address.',
};
export const LAST_STAFF_ACCOUNT = {
  status: 409,
  code: 'last_staff_account',
  title: 'This is the only active staff account. Make someone else staff first.',
};

// These are not 401s, because the app signs out on a 401.
export const CONFIRMATION_REQUIRED = {
  status: 422,
  code: 'confirmation_required',
  title: 'Enter your current password or a sign-in code first.',
};
export const CONFIRMATION_FAILED = {
  status: 422,
  code: 'confirmation_failed',
  title: 'That password or code is not right.',
};
