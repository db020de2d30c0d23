import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { IconButton, Text } from '../ui';

const MAX_DISPLAYED_COUNT = 9;

/** The header button that opens Notifications, marked with the number of unread ones. */
export default function NotificationBell() {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const unreadCount = useUnreadNotificationCount();
  const hasUnread = unreadCount > 0;

  return (
    <IconButton
      variant="header"
      icon="bell-outline"
      label={hasUnread ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {hasUnread && (
        <View aria-hidden style={styles.badge}>
          <Text variant="overline" color="black" allowFontScaling={false}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const createStyles = ({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.logoCircuit,
  },
});
