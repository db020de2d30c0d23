import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import SpringPressable from './SpringPressable';
import Text from './Text';

function getVariantColors({ colors, tints }, variant) {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: tints.green,
    accent: { fill: colors.accent, text: colors.onAccent },
    danger: tints.error,
    contrast: { fill: colors.text, text: colors.background },
    text: { fill: 'transparent', text: colors.primary },
  }[variant];
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const theme = useAppTheme();
  const variantColors = getVariantColors(theme, variant);
  const textColor = disabled ? theme.tints.neutral.text : variantColors.text;
  const backgroundColor =
    disabled && variant !== 'text' ? theme.tints.neutral.fill : variantColors.fill;

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={textColor} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={textColor} />}
      <Text variant="label" color={textColor} align="center" style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: 14 },
  label: { flexShrink: 1 },
});
