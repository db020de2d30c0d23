import { formatDistance } from '@respruce/rules';
import { PositionNotice } from '../common';
import { Notice } from '../ui';

/** Explains why a receipt is not available here; shows nothing when it is. */
export default function SiteProximityNotice({ proximity: { outcome, distanceMeters }, onRetry }) {
  if (!outcome || outcome === 'within') return null;
  if (outcome === 'too_far') {
    return (
      <Notice
        tint="neutral"
        message={`You're ${formatDistance(distanceMeters)} away. You can get a receipt once you're at the site.`}
      />
    );
  }
  return (
    <PositionNotice
      outcome={outcome}
      purpose="to confirm you're at the site for a receipt"
      onRetry={onRetry}
    />
  );
}
