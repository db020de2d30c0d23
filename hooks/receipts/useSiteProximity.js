import { RECEIPT_RADIUS_METERS } from '@respruce/rules';
import { assessProximity } from '../../utils/proximity';
import { usePermission } from '../usePermission';
import { usePosition } from '../usePosition';

/** Follows whether the device is close enough to `location` for a receipt. */
export function useSiteProximity(location) {
  const position = usePosition();
  const { status: permissionStatus } = usePermission('geolocation');
  return assessProximity({ permissionStatus, position }, location, RECEIPT_RADIUS_METERS);
}
