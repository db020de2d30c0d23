import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, sizes } from '../../styles/theme';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

function getVariantColors({ colors }, variant) {
  return {
    plain: { fill: 'transparent', text: colors.secondaryText },
    header: { fill: colors.headerControl, text: colors.onHeader },
    primary: { fill: colors.primary, text: colors.onPrimary },
  }[variant];
}

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  disabled = false,
  onPress,
  style,
  children,
}) {
  const theme = useAppTheme();
  const { fill, text } = getVariantColors(theme, variant);
  const backgroundColor = disabled && variant !== 'plain' ? theme.tints.neutral.fill : fill;

  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
    >
      <Icon name={icon} color={disabled ? 'outline' : text} />
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
