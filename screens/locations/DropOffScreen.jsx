import { EmptyState, QueryContent, Screen, ScreenScrollView } from '../../components/common';
import LocationBrowser from '../../components/locations/LocationBrowser';
import { useLocations } from '../../hooks/locations/useLocations';

export default function DropOffScreen({ navigation }) {
  const query = useLocations();
  if (query.data?.length > 0) return <LocationBrowser query={query} />;

  return (
    <Screen title="Drop-off" subtitle="Free at every site">
      <QueryContent query={query}>
        {() => (
          <ScreenScrollView onRefresh={query.refetch}>
            <EmptyState
              message="We're setting up our first drop-off sites. Until then, we can come to you."
              action={{
                label: 'Request a pickup',
                icon: 'truck-outline',
                onPress: () => navigation.navigate('PickupRequest'),
              }}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
