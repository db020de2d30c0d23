import { formatCount, formatDistance, formatInstant } from '@respruce/rules';
import { useNextEvent } from '../events/useEvents';
import { useSavedNewsletterCount } from '../newsletters/useNewsletters';
import { usePickups } from '../pickups/usePickups';
import { useReceiptTotals } from '../receipts/useReceipts';
import { useNow } from '../useNow';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

function describeReceipts(totals, now) {
  const currentYear = Number(formatInstant(now, 'yyyy'));
  const total = totals.find(({ taxYear }) => taxYear === currentYear);
  return total && `${formatCount(total.receiptCount, 'receipt')} this tax year`;
}

function describeOpenPickups(pickups) {
  const countPickups = (status) => pickups.filter((pickup) => pickup.status === status).length;
  return ['scheduled', 'submitted']
    .filter((status) => countPickups(status) > 0)
    .map((status) => `${countPickups(status)} ${status}`)
    .join(' · ');
}

function describeNextEvent({ startsAt, distanceMeters }) {
  const dateText = `Next one is ${formatInstant(startsAt, 'MMM d')}`;
  return distanceMeters === null ? dateText : `${dateText}, ${formatDistance(distanceMeters)} away`;
}

/** Returns the live subtitles of More's rows by route name. A row with nothing to report is falsy. */
export function useMenuSummaries() {
  const now = useNow();
  const totalsQuery = useReceiptTotals();
  const pickupsQuery = usePickups();
  const nextEvent = useNextEvent();
  const savedCount = useSavedNewsletterCount();
  useRefetchOnFocus(totalsQuery);
  useRefetchOnFocus(pickupsQuery);

  return {
    MyReceipts: describeReceipts(totalsQuery.data ?? [], now),
    MyPickups: describeOpenPickups(pickupsQuery.data ?? []),
    Events: nextEvent && describeNextEvent(nextEvent),
    Newsletters: savedCount > 0 && `${savedCount} saved for offline`,
  };
}
