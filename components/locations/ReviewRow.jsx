import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { formatAge } from '../../utils/formatAge';
import { Button, Text } from '../ui';
import StarRating from './StarRating';

const LONG_REVIEW_LENGTH = 160;

export default function ReviewRow({ review }) {
  const [isCollapsed, setIsCollapsed] = useState(review.text.length > LONG_REVIEW_LENGTH);
  return (
    <View style={styles.review}>
      <View style={styles.byline}>
        <Text variant="label" style={styles.author}>
          {review.author}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatAge(review.time)}
        </Text>
      </View>
      <StarRating rating={review.rating} size={14} />
      <Text variant="caption" color="secondaryText" numberOfLines={isCollapsed ? 3 : undefined}>
        {review.text}
      </Text>
      {isCollapsed && (
        <Button
          isCompact
          variant="text"
          label="More"
          aria-label={`More of ${review.author}'s review`}
          onPress={() => setIsCollapsed(false)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.xs, paddingVertical: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  author: { flex: 1 },
  more: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
