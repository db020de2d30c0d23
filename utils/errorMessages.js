const GENERAL_MESSAGES = {
  network_error: "We can't reach Respruce. Check your connection and try again.",
  rate_limited: "That's a lot of tries in a short time. Wait a little and try again.",
  unauthenticated: 'Your session has ended. Sign in again to continue.',
  account_closed: 'Your account is inactive. Contact our staff to reopen it.',
  forbidden: 'Only staff can do this.',
  not_found: "We couldn't find that. It may have been removed.",
  invalid_email: 'Enter an e-mail address like name@example.com.',
  invalid_request: "Something in there isn't valid. Check it and try again.",
};

/** Returns the user's wording for an error. `messagesByCode` adds a feature's own problem codes. */
export function getErrorMessage(error, messagesByCode = {}) {
  return (
    messagesByCode[error.code] ??
    GENERAL_MESSAGES[error.code] ??
    'Something went wrong on our side. Try again in a moment.'
  );
}
