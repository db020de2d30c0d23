import { useUpdateNotificationPreferences } from '../../hooks/notifications/useNotificationPreferences';
import { NOTIFICATION_KIND_TILES } from '../notifications/notificationKinds';
import { SwitchRow } from '../ui';

/** Shows a change at once, and reverts it if saving fails. */
export default function NotificationPreferenceRow({ kind, isOn, ...rowProps }) {
  const update = useUpdateNotificationPreferences();
  return (
    <SwitchRow
      {...NOTIFICATION_KIND_TILES[kind]}
      {...rowProps}
      isOn={update.isPending ? update.variables[kind] : isOn}
      onChange={(value) => update.mutate({ [kind]: value })}
    />
  );
}
