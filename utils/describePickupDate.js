import { formatLocalDate, getLocalDate } from '@respruce/rules';

/** Returns the date that matters in the pickup's status, as in "We're coming Mon, Jan 11". */
export function describePickupDate(pickup) {
  const [prefix, localDate, pattern] = {
    submitted: ['You asked for', pickup.preferredDate, 'EEE, MMM d'],
    scheduled: ["We're coming", pickup.scheduledDate, 'EEE, MMM d'],
    completed: ['Collected', pickup.completedDate, 'MMM d, yyyy'],
    declined: ['Sent', getLocalDate(pickup.createdAt), 'MMM d, yyyy'],
  }[pickup.status];
  return `${prefix} ${formatLocalDate(localDate, pattern)}`;
}
