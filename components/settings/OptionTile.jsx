import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { Icon, SpringPressable, Text } from '../ui';

const RING_WIDTH = 2;

/** A radio button that shows `children` as a picture above its label. */
export default function OptionTile({
  label,
  isSelected,
  borderRadius,
  children,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const ringRadius = { borderRadius: borderRadius + 2 * RING_WIDTH };
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.tile}
      {...pressableProps}
    >
      <View style={[styles.ring, ringRadius, isSelected && styles.selectedRing]}>
        <View style={[styles.picture, { borderRadius }]}>{children}</View>
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-bold" size={12} color="onPrimary" />
          </View>
        )}
      </View>
      <Text variant={isSelected ? 'captionBold' : 'caption'} align="center">
        {label}
      </Text>
    </SpringPressable>
  );
}

const createStyles = ({ colors }) => ({
  // A label may use the gutter of the Grid that holds the tile.
  tile: { alignItems: 'center', gap: spacing.xs, marginHorizontal: -spacing.md / 2 },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  picture: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  checkMark: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
