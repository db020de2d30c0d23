import { formatCount } from '@respruce/rules';

/** Returns the audit note for a publication. */
export function describeNotified({ notifiedCount }) {
  if (notifiedCount === 0) return 'Nobody was notified.';
  return `Notified ${formatCount(notifiedCount, 'person', 'people')}.`;
}
