import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { QueryContent, Screen, ScreenScrollView, TwoColumns } from '../../components/common';
import PickupCertificate from '../../components/documents/PickupCertificate';
import PhotoGallery from '../../components/pickups/PhotoGallery';
import PickupDetailRows from '../../components/pickups/PickupDetailRows';
import PickupStatusPill from '../../components/pickups/PickupStatusPill';
import PickupTimeline from '../../components/pickups/PickupTimeline';
import { Button, Card, ListRow, RowGroup, SectionTitle, Text } from '../../components/ui';
import { usePickup } from '../../hooks/pickups/usePickups';
import { sizes, spacing } from '../../styles/theme';
import { describePickupDate } from '../../utils/describePickupDate';
import { navigateToTab } from '../../utils/navigateToTab';

// Staff can also issue a certificate that the donor asked for after sending the request.
function mayHaveCertificate({ status, wantsCertificate }) {
  return status === 'completed' || (wantsCertificate && status !== 'declined');
}

function PickupProgress({ pickup }) {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <View style={styles.summary}>
          <PickupStatusPill status={pickup.status} />
          {pickup.status !== 'declined' && (
            <Text role="heading" variant="heading">
              {describePickupDate(pickup)}
            </Text>
          )}
        </View>
        <PickupTimeline pickup={pickup} />
        {pickup.status === 'declined' && (
          <Button
            variant="secondary"
            isCompact
            icon="map-marker-outline"
            label="Find a drop-off site"
            onPress={() => navigateToTab(navigation, 'DropOff')}
          />
        )}
      </Card>
      {mayHaveCertificate(pickup) && <PickupCertificate pickupId={pickup.id} />}
      <RowGroup>
        <ListRow
          icon="message-text-outline"
          tint="copper"
          title="Questions or changes?"
          subtitle={`Contact us about ${pickup.number}`}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </>
  );
}

function PickupContents({ pickup }) {
  return (
    <>
      <SectionTitle>Items</SectionTitle>
      <Card>
        <PhotoGallery key={pickup.id} photoIds={pickup.photos} />
        <Text selectable>{pickup.description}</Text>
      </Card>
      <SectionTitle>Where and when</SectionTitle>
      <PickupDetailRows pickup={pickup} />
    </>
  );
}

export default function PickupDetailScreen({ route }) {
  const query = usePickup(route.params.id);
  return (
    <Screen title="Pickup" subtitle={query.data && `Request ${query.data.number}`}>
      <QueryContent query={query} maxWidth={sizes.wideContentWidth}>
        {(pickup) => (
          <ScreenScrollView maxWidth={sizes.wideContentWidth} onRefresh={query.refetch}>
            <TwoColumns
              primary={<PickupProgress pickup={pickup} />}
              secondary={<PickupContents pickup={pickup} />}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: spacing.sm },
});
