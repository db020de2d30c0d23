/**
 * Returns the status of an Expo permission response, with 'undetermined' whenever the system would
 * still prompt. Android also reports 'denied' after "Only this time" expires, after one refusal,
 * and for notifications before the first prompt.
 */
export function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}
