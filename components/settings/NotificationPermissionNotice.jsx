import { usePermission } from '../../hooks/usePermission';
import { Notice } from '../ui';

/** Explains why this device shows no alerts, with the button that fixes it. */
export default function NotificationPermissionNotice() {
  const { status, requestPermission, openSettings } = usePermission('notifications');

  if (status === 'denied') {
    return (
      <Notice
        tint="warning"
        icon="bell-off-outline"
        title="Notifications are off on this device"
        message="Allow them in system settings to get alerts. Updates still appear under the bell on Home."
        action={{ label: 'Open system settings', onPress: openSettings }}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        title="Get alerts on this device"
        message="We'll tell you about your shifts and requests, new events and news."
        action={{ label: 'Allow notifications', onPress: requestPermission }}
      />
    );
  }
  return null;
}
