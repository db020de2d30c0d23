import { formatDistance, getDistanceMeters } from '@respruce/rules';
import { EmptyState, QueryContent, Screen, ScreenScrollView } from '../../components/common';
import LocationDetails from '../../components/locations/LocationDetails';
import { useLocations } from '../../hooks/locations/useLocations';
import { useLatestPosition } from '../../hooks/usePosition';
import { sizes } from '../../styles/theme';
import { getTownLine } from '../../utils/locationText';
import { navigateToTab } from '../../utils/navigateToTab';

function buildSubtitle(location, position) {
  const distance = position && formatDistance(getDistanceMeters(position, location));
  return [distance, getTownLine(location.address)].filter(Boolean).join(' · ');
}

export default function LocationDetailScreen({ navigation, route }) {
  const query = useLocations();
  const position = useLatestPosition();
  const location = query.data?.find(({ id }) => id === route.params.id);

  return (
    <Screen
      title={location?.name ?? 'Drop-off site'}
      subtitle={location && buildSubtitle(location, position)}
    >
      <QueryContent query={query} maxWidth={sizes.wideContentWidth}>
        {() => (
          <ScreenScrollView maxWidth={sizes.wideContentWidth} onRefresh={query.refetch}>
            {location ? (
              <LocationDetails location={location} />
            ) : (
              <EmptyState
                title="Site not found"
                message="This site is no longer taking donations."
                action={{
                  label: 'Find another site',
                  onPress: () => navigateToTab(navigation, 'DropOff'),
                }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
