import { useNavigation } from '@react-navigation/native';
import { formatDistance, getDistanceMeters, getDonationStatus } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { useOpenDirections } from '../../hooks/useOpenUrl';
import { useLatestPosition } from '../../hooks/usePosition';
import { spacing } from '../../styles/theme';
import { describeOpenStatus, describeTodaysHours, getTownLine } from '../../utils/locationText';
import { Button, ButtonRow, Card, Icon, StatusPill, Text } from '../ui';

/** With `onPress` the card is one button; without it, it has Directions and Details. */
export default function LocationCard({ location, ...cardProps }) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const position = useLatestPosition();
  const { isNarrow } = useLayout();
  const now = useNow();
  const status = getDonationStatus(location, now);
  const { id, name, address, rating, ratingCount, timezone } = location;

  return (
    <Card {...cardProps}>
      <View style={styles.summary}>
        <View style={!isNarrow && styles.titleRow}>
          <Text variant="heading" numberOfLines={2} style={!isNarrow && styles.name}>
            {name}
          </Text>
          {position && (
            <Text variant="label" style={styles.distance}>
              {formatDistance(getDistanceMeters(position, location))}
            </Text>
          )}
        </View>
        <Text variant="caption" color="secondaryText">
          {getTownLine(address)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {describeTodaysHours(location, status, now)}
        </Text>
        <View style={styles.statusRow}>
          <StatusPill {...describeOpenStatus(status, timezone, now)} />
          {Boolean(rating) && (
            <View
              accessible
              role="img"
              aria-label={`Rated ${rating} by ${ratingCount} people`}
              style={styles.rating}
            >
              <Icon name="star" size={16} color="star" />
              <Text variant="captionBold">{rating.toFixed(1)}</Text>
              <Text variant="caption" color="secondaryText">
                ({ratingCount})
              </Text>
            </View>
          )}
        </View>
      </View>
      {!cardProps.onPress && (
        <ButtonRow>
          <Button
            isCompact
            icon="navigation-variant"
            label="Directions"
            onPress={() => openDirections(location)}
          />
          <Button
            isCompact
            variant="secondary"
            label="Details"
            onPress={() => navigation.navigate('LocationDetail', { id })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  distance: { flexShrink: 0 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
