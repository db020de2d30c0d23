import {
  EmptyState,
  PositionNotice,
  QueryContent,
  Screen,
  ScreenList,
} from '../../components/common';
import EventCard from '../../components/events/EventCard';
import { useEvents } from '../../hooks/events/useEvents';
import { usePermission } from '../../hooks/usePermission';
import { navigateToTab } from '../../utils/navigateToTab';

export default function EventsScreen({ navigation }) {
  const { query, events, hasPosition, now } = useEvents();
  const { status, requestPermission } = usePermission('geolocation');
  const needsPermission = events.length > 0 && (status === 'undetermined' || status === 'denied');

  const permissionNotice = (
    <PositionNotice
      outcome={status}
      purpose="to show the nearest events first"
      onRetry={requestPermission}
    />
  );
  const emptyState = (
    <EmptyState
      message="No collection events are planned right now. Our drop-off sites take donations all year."
      action={{
        label: 'Find a drop-off site',
        onPress: () => navigateToTab(navigation, 'DropOff'),
      }}
    />
  );

  return (
    <Screen
      title="Events"
      subtitle={`Collection days, ${hasPosition ? 'nearest' : 'soonest'} first`}
    >
      <QueryContent query={query}>
        {() => (
          <ScreenList
            query={query}
            data={events}
            renderItem={({ item }) => <EventCard event={item} now={now} />}
            ListHeaderComponent={needsPermission ? permissionNotice : null}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
