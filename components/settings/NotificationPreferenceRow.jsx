import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useUpdateNotificationPreferences } from '../../hooks/notifications/useNotificationPreferences';
import { NOTIFICATION_KIND_TILES } from '../notifications/notificationKinds';
import { ListRow } from '../ui';

/** The whole row is the switch. It shows a change at once, and reverts if saving fails. */
export default function NotificationPreferenceRow({ kind, title, subtitle, isOn, disabled }) {
  const update = useUpdateNotificationPreferences();
  const isChecked = update.isPending ? update.variables[kind] : isOn;

  return (
    <ListRow
      {...NOTIFICATION_KIND_TILES[kind]}
      title={title}
      subtitle={subtitle}
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => update.mutate({ [kind]: !isChecked })}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isChecked} disabled={disabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
