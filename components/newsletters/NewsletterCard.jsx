import { formatIssueMonth } from '@respruce/rules';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { sizes, spacing } from '../../styles/theme';
import CoverImage from '../content/CoverImage';
import { Card, SpringPressable, Text } from '../ui';
import SaveButton from './SaveButton';
import SaveStatus from './SaveStatus';

const LETTER_ASPECT_RATIO = 8.5 / 11;

export default function NewsletterCard({ issue, isSelected, onOpen }) {
  const styles = useStyles(createStyles);
  const month = formatIssueMonth(issue);
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      {/* The title below is the same control, so a screen reader skips this one. */}
      <SpringPressable aria-hidden tabIndex={-1} onPress={onOpen}>
        <CoverImage url={issue.coverUrl} aspectRatio={LETTER_ASPECT_RATIO} style={styles.cover} />
      </SpringPressable>
      <View style={styles.details}>
        <SpringPressable
          aria-label={`Read ${issue.title}, ${month}`}
          onPress={onOpen}
          style={styles.heading}
        >
          <Text variant="overline" color="primary">
            {month}
          </Text>
          <Text variant="label" numberOfLines={3}>
            {issue.title}
          </Text>
        </SpringPressable>
        <SaveStatus issue={issue} />
        <SaveButton issue={issue} style={styles.button} />
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md },
  selectedCard: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.primary },
  cover: { width: 100, borderRadius: spacing.sm },
  details: { flex: 1 },
  heading: { minHeight: sizes.touchTarget, gap: 2 },
  button: { alignSelf: 'flex-start', marginTop: 10 },
});
