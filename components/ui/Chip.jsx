import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import SpringPressable from './SpringPressable';
import Text from './Text';

export default function Chip({ label, isSelected = false, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <SpringPressable aria-label={label} style={styles.target} {...pressableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        <Text variant="captionBold" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

const createStyles = ({ colors, shadows }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
