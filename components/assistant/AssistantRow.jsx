import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { radii, spacing } from '../../styles/theme';
import { IconTile } from '../ui';

const AVATAR_SIZE = 32;
const AVATAR_MIN_SCREEN_WIDTH = 360;

/** The assistant's side of the chat: a bubble around `children`, with `attachments` under it. */
export default function AssistantRow({ attachments, children }) {
  const styles = useStyles(createStyles);
  const { screenWidth, fontScale } = useLayout();
  return (
    <View style={styles.row}>
      {screenWidth / fontScale >= AVATAR_MIN_SCREEN_WIDTH && (
        <IconTile icon="creation" tint="copper" size={AVATAR_SIZE} />
      )}
      <View style={styles.column}>
        <View style={styles.bubble}>{children}</View>
        {attachments}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, maxWidth: 480, gap: spacing.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
