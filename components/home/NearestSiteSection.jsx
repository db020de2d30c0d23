import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/usePermission';
import { usePosition } from '../../hooks/usePosition';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Card, ListRow, Notice, RowGroup, Skeleton, Text } from '../ui';
import NearestSiteCard from './NearestSiteCard';

/** Shows the nearest site, or what is missing to find it. */
export default function NearestSiteSection({ locationsQuery }) {
  const navigation = useNavigation();
  const position = usePosition();
  const permission = usePermission('geolocation');
  const { data: locations, error, refetch } = locationsQuery;

  if (!locations && error) {
    return (
      <Notice
        tint="warning"
        icon="cloud-off-outline"
        title="We couldn't load the sites"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!locations || !permission.status) {
    return (
      <Card accessible role="progressbar" aria-label="Loading the nearest site">
        <Skeleton width="35%" height={10} />
        <Skeleton width="65%" height={18} />
        <Skeleton width="50%" height={22} />
      </Card>
    );
  }
  if (locations.length === 0) return null;
  if (position)
    return (
      <NearestSiteCard
        locations={locations}
        position={position}
        permissionStatus={permission.status}
      />
    );

  if (permission.status === 'undetermined') {
    return (
      <Card>
        <Text variant="heading">Find your nearest open site</Text>
        <Text color="secondaryText">
          Share your location to see what’s close by, and to get a receipt when you arrive.
        </Text>
        <Button
          icon="crosshairs-gps"
          label="Use my location"
          onPress={permission.requestPermission}
        />
      </Card>
    );
  }
  const reason =
    permission.status === 'denied' ? 'Location is off.' : "We haven't found your location yet.";
  return (
    <RowGroup>
      <ListRow
        icon="map-search-outline"
        title="Find an open site"
        subtitle={`${reason} You can search by town or ZIP.`}
        onPress={() => navigation.navigate('DropOff')}
      />
    </RowGroup>
  );
}
