import { formatCount } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useLocationRating } from '../../hooks/locations/useLocations';
import { spacing } from '../../styles/theme';
import { RowGroup, Text } from '../ui';
import ReviewRow from './ReviewRow';
import StarRating from './StarRating';

export default function ReviewsCard({ location }) {
  const reviews = useLocationRating(location.id).data?.reviews ?? [];
  return (
    <RowGroup>
      <View style={styles.summary}>
        <Text variant="display">{location.rating.toFixed(1)}</Text>
        <View>
          <StarRating rating={location.rating} size={18} />
          <Text variant="caption" color="secondaryText">
            {formatCount(location.ratingCount, 'rating')}
          </Text>
        </View>
      </View>
      {reviews.map((review, index) => (
        <ReviewRow key={index} review={review} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
