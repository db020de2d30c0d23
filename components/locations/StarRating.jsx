import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(rating, starValue) {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half-full' : 'star-outline';
}

export default function StarRating({ rating, size }) {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(rating, starValue)} size={size} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
