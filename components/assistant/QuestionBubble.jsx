import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Text } from '../ui';

export default function QuestionBubble({ text }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={`You asked: ${text}`} style={styles.bubble}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
});
