import { Text as NativeText } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { typography } from '../../styles/theme';

/** `color` is the name of a theme color, or a color value such as a tint's `text`. */
export default function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      style={[typography[variant], { color: colors[color] ?? color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
