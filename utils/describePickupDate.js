import { formatInstant, formatLocalDate } from '@respruce/rules';

const UPCOMING_DATE_PATTERN = 'EEE, MMM d';
const PAST_DATE_PATTERN = 'MMM d, yyyy';

/** Returns the date that belongs to `pickup.status`, as in "We're coming Mon, Jan 11". */
export function describePickupDate(pickup) {
  switch (pickup.status) {
    case 'submitted':
      return `You asked for ${formatLocalDate(pickup.preferredDate, UPCOMING_DATE_PATTERN)}`;
    case 'scheduled':
      return `We're coming ${formatLocalDate(pickup.scheduledDate, UPCOMING_DATE_PATTERN)}`;
    case 'completed':
      return `Collected ${formatLocalDate(pickup.completedDate, PAST_DATE_PATTERN)}`;
    default:
      return `Sent ${formatInstant(pickup.createdAt, PAST_DATE_PATTERN)}`;
  }
}
