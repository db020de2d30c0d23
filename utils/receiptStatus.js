import { RECEIPT_MAX_AGE_DAYS } from '@respruce/rules';
import { getErrorMessage } from './errorMessages';

const REFUSAL_MESSAGES = {
  too_far_from_site:
    "We couldn't confirm that you were at the site. Contact us and we'll issue the receipt.",
  donation_too_old: `This waited more than ${RECEIPT_MAX_AGE_DAYS} days for a connection. Contact us and we'll issue the receipt.`,
  unknown_location:
    "That site has stopped taking donations. Contact us and we'll issue the receipt.",
  unknown_category: 'Our list of items has changed. Edit the receipt and send it again.',
};

const SENDING = { label: 'Sending', tint: 'blue', icon: 'email-fast-outline' };

/** Returns `{ label, tint, icon, message }` for a receipt that the server has issued. */
export function describeReceiptStatus({ emailStatus, isVoid, email }) {
  if (isVoid) {
    return {
      label: 'Void',
      tint: 'neutral',
      icon: 'cancel',
      message: "Our staff voided this receipt, so it can't be used for your taxes.",
    };
  }
  return {
    queued: { ...SENDING, message: `Your receipt is on its way to ${email}.` },
    sent: {
      label: 'Sent',
      tint: 'green',
      icon: 'email-check-outline',
      message: `We e-mailed your receipt to ${email}. Thank you for giving.`,
    },
    failed: {
      label: 'Not delivered',
      tint: 'warning',
      icon: 'email-alert-outline',
      message: `Your receipt is issued, but we couldn't e-mail it to ${email}. If that address is wrong, our staff can correct it.`,
    },
  }[emailStatus];
}

/** Returns the same for a receipt that is still only on the phone. */
export function describePendingStatus({ failureCode, isRefused }) {
  if (isRefused) {
    return {
      label: 'Not issued',
      tint: 'error',
      icon: 'alert-circle-outline',
      message: getErrorMessage({ code: failureCode }, REFUSAL_MESSAGES),
    };
  }
  if (!failureCode) return { ...SENDING, message: 'This takes a moment.' };
  const condition =
    failureCode === 'network_error' ? "you're back online" : 'our server can take it';
  return {
    label: 'Waiting to send',
    tint: 'warning',
    icon: 'cloud-clock-outline',
    message: `It's saved on this phone with its donation date. We'll send it as soon as ${condition}.`,
  };
}
