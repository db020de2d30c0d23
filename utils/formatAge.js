import { MINUTE_MS } from '@respruce/rules';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Returns text such as "just now" or "2 hours ago". */
export function formatAge(instant, now = new Date()) {
  const date = new Date(instant);
  if (now - date < MINUTE_MS) return 'just now';
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' });
}
