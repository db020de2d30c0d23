import { Screen, ScreenScrollView, StateMessage } from '../../components/common';
import BellIllustration from '../../components/illustrations/BellIllustration';
import NotificationList from '../../components/notifications/NotificationList';
import { IconButton } from '../../components/ui';
import {
  useMarkNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/notifications/useNotifications';
import { useSessionUser } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';

export default function NotificationsScreen({ navigation }) {
  const user = useSessionUser();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsRead();

  function handleMarkAllRead() {
    markRead(undefined, { onError: (error) => showToast(getErrorMessage(error)) });
  }

  if (!user) {
    return (
      <Screen title="Notifications">
        <ScreenScrollView>
          <StateMessage
            illustration={<BellIllustration size={180} />}
            title="Sign in for updates"
            message="Volunteers and members hear about their shifts, requests and our news here. You can set a reminder for a collection event without an account."
            action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
            secondaryAction={{ label: 'See events', onPress: () => navigation.navigate('Events') }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const hasUnread = unreadCount > 0;
  return (
    <Screen
      title="Notifications"
      subtitle={hasUnread ? `${unreadCount} unread` : undefined}
      headerAction={
        hasUnread && (
          <IconButton
            variant="header"
            icon="check-all"
            label="Mark all as read"
            onPress={handleMarkAllRead}
          />
        )
      }
    >
      <NotificationList />
    </Screen>
  );
}
