import { useNavigation } from '@react-navigation/native';
import { useNotificationPreferences } from '../../hooks/notifications/useNotificationPreferences';
import { usePermission } from '../../hooks/usePermission';
import { useSessionUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';
import { ListSkeleton, OfflineBanner } from '../common';
import { ListRow, Notice, RowGroup, Text } from '../ui';
import NotificationPermissionNotice from './NotificationPermissionNotice';
import NotificationPreferenceRow from './NotificationPreferenceRow';

const PREFERENCES = [
  { kind: 'events', title: 'Events', subtitle: 'New collection days' },
  { kind: 'news', title: 'News', subtitle: 'Stories and updates' },
  { kind: 'shifts', title: 'Shifts', subtitle: 'Reminders and corrections' },
  { kind: 'equipment', title: 'Equipment', subtitle: 'Decisions on your requests' },
];

export default function NotificationSettings() {
  const navigation = useNavigation();
  const user = useSessionUser();
  const query = useNotificationPreferences();
  const isDenied = usePermission('notifications').status === 'denied';

  if (!user) {
    return (
      <RowGroup>
        <ListRow
          icon="bell-outline"
          tint="copper"
          title="Sign in for updates"
          subtitle="Event reminders work without an account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </RowGroup>
    );
  }
  if (!query.data && query.error) {
    return (
      <Notice
        tint="error"
        title="We couldn't load your preferences"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (!query.data) return <ListSkeleton rowCount={PREFERENCES.length} />;

  return (
    <>
      {query.error && <OfflineBanner query={query} />}
      <NotificationPermissionNotice />
      <RowGroup>
        {PREFERENCES.map((preference) => (
          <NotificationPreferenceRow
            key={preference.kind}
            {...preference}
            isOn={!isDenied && query.data[preference.kind]}
            disabled={isDenied}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondaryText">
        Decisions about your hours and requests always reach you by e-mail.
      </Text>
    </>
  );
}
