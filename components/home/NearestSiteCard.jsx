import { useNavigation } from '@react-navigation/native';
import {
  findNearestLocation,
  formatDistance,
  getDistanceMeters,
  getDonationStatus,
  RECEIPT_RADIUS_METERS,
  sortByDistance,
} from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOpenDirections } from '../../hooks/useOpenUrl';
import { spacing } from '../../styles/theme';
import { describeClosing, describeOpenStatus } from '../../utils/locationText';
import { assessProximity } from '../../utils/proximity';
import { Button, Card, IconButton, SpringPressable, StatusPill, Text } from '../ui';

export default function NearestSiteCard({ locations, position, permissionStatus }) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const now = useNow();

  const [closestLocation] = sortByDistance(locations, position);
  const { outcome } = assessProximity(
    { permissionStatus, position },
    closestLocation,
    RECEIPT_RADIUS_METERS,
  );
  const isAtSite = outcome === 'within';
  const location = isAtSite ? closestLocation : findNearestLocation(locations, position, now);
  const status = getDonationStatus(location, now);
  const nearestTitle = status.isOpen ? 'Nearest open site' : 'Nearest site';
  const distance = !isAtSite && formatDistance(getDistanceMeters(position, location));
  const caption = [describeClosing(status, location.timezone, now), distance]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <View style={styles.row}>
        <SpringPressable
          onPress={() => navigation.navigate('LocationDetail', { id: location.id })}
          style={styles.summary}
        >
          <Text variant="overline" color="secondaryText">
            {isAtSite ? "You're at" : nearestTitle}
          </Text>
          <Text variant="heading">{location.name}</Text>
          <View style={styles.statusRow}>
            <StatusPill {...describeOpenStatus(status, location.timezone, now)} />
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          </View>
        </SpringPressable>
        {!isAtSite && (
          <IconButton
            variant="primary"
            size={50}
            icon="navigation-variant"
            label={`Directions to ${location.name}`}
            onPress={() => openDirections(location)}
          />
        )}
      </View>
      {isAtSite && (
        <Button
          icon="receipt-text-outline"
          label="Get receipt"
          onPress={() => navigation.navigate('ReceiptForm', { locationId: location.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
