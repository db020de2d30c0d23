import { FormLayout, Screen } from '../../components/common';
import PermissionCard from '../../components/settings/PermissionCard';
import { Button } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';

const PERMISSIONS = [
  {
    adapterName: 'geolocation',
    icon: 'map-marker-outline',
    tint: 'green',
    title: 'Location',
    purpose: "Finds the nearest site, and confirms you're there for a receipt or a clock-in.",
    limitations: {
      denied: "Distances are hidden, and Nearest, receipts and clock-in don't work.",
      approximate: 'Receipts and clock-in need your precise location.',
    },
  },
  {
    adapterName: 'notifications',
    icon: 'bell-outline',
    tint: 'copper',
    title: 'Notifications',
    purpose: 'Brings you event reminders, and updates on your shifts and requests.',
    limitations: { denied: "Reminders and alerts won't appear on this device." },
  },
  {
    adapterName: 'scanner',
    icon: 'camera-outline',
    tint: 'blue',
    title: 'Camera',
    purpose: 'Takes pickup and badge photos, and lets staff scan badges.',
    limitations: { denied: "You can still choose photos from your gallery, but can't take any." },
  },
];

export default function PermissionsScreen() {
  const { linking } = useDevice();
  return (
    <Screen title="Permissions" subtitle="What Respruce can use">
      <FormLayout
        footer={
          <Button label="Open system settings" icon="open-in-new" onPress={linking.openSettings} />
        }
      >
        {PERMISSIONS.map((permission) => (
          <PermissionCard key={permission.adapterName} {...permission} />
        ))}
      </FormLayout>
    </Screen>
  );
}
