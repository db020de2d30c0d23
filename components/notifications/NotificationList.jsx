import { useNavigation } from '@react-navigation/native';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useNow } from '../../hooks/useNow';
import { EmptyState, QueryContent, ScreenList } from '../common';
import BellIllustration from '../illustrations/BellIllustration';
import NotificationCard from './NotificationCard';

export default function NotificationList() {
  const navigation = useNavigation();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const now = useNow();

  function renderNotification({ item }) {
    const handlePress = () => openNotification(item.path, item.isRead ? null : item.id);
    return <NotificationCard notification={item} now={now} onPress={handlePress} />;
  }

  const emptyState = (
    <EmptyState
      illustration={<BellIllustration size={180} />}
      message="Updates on your shifts and requests will show up here, with events and news."
      action={{ label: 'Choose what you get', onPress: () => navigation.navigate('Settings') }}
    />
  );

  return (
    <QueryContent query={query}>
      {() => (
        <ScreenList query={query} renderItem={renderNotification} ListEmptyComponent={emptyState} />
      )}
    </QueryContent>
  );
}
