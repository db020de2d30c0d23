import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A decorative icon. `color` is the name of a theme color, or a color value. */
export default function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
