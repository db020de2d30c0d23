import { formatDistance } from '@respruce/rules';
import { useClockIn } from '../../hooks/timeClock/useClockActions';
import { usePermission } from '../../hooks/usePermission';
import { useLastRoleStore } from '../../stores/lastRoleStore';
import { PositionNotice } from '../common';
import { Button, Notice, Text } from '../ui';
import RolePicker from './RolePicker';

const BLOCKING_PERMISSION_STATUSES = ['denied', 'approximate'];
const RETRYABLE_OUTCOMES = ['weak_signal', 'unavailable', 'undetermined'];

export default function ClockInControls({ organization: { warehouse, shiftRoles }, latestShift }) {
  const lastRole = useLastRoleStore((state) => state.lastRole);
  const role =
    [lastRole, latestShift?.role].find((name) => shiftRoles.includes(name)) ?? shiftRoles[0];
  const { status: permissionStatus } = usePermission('geolocation');
  const isBlocked = BLOCKING_PERMISSION_STATUSES.includes(permissionStatus);
  const { mutate: clockIn, data: proximity, isPending, isError } = useClockIn(warehouse);

  function renderNotice() {
    const outcome = isError ? 'unavailable' : proximity?.outcome;
    if (isBlocked || RETRYABLE_OUTCOMES.includes(outcome)) {
      return (
        <PositionNotice
          outcome={isBlocked ? permissionStatus : outcome}
          purpose="to confirm you're at the warehouse"
          onRetry={() => clockIn(role)}
        />
      );
    }
    if (outcome === 'too_far') {
      return (
        <Notice
          tint="error"
          icon="map-marker-distance"
          message={`You're ${formatDistance(proximity.distanceMeters)} from the warehouse. Clock in when you get there.`}
        />
      );
    }
    return null;
  }

  return (
    <>
      <RolePicker
        roles={shiftRoles}
        value={role}
        onChange={(newRole) => useLastRoleStore.setState({ lastRole: newRole })}
      />
      {renderNotice()}
      <Button
        icon="play-circle-outline"
        label={isPending ? 'Checking your location' : 'Clock in'}
        isBusy={isPending}
        disabled={isBlocked}
        onPress={() => clockIn(role)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        Clocking in and out saves your location
      </Text>
    </>
  );
}
