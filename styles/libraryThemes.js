import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle all of Paper.
import { configureFonts, DefaultTheme as PaperDefaultTheme } from 'react-native-paper';
import { fontFamilies } from './theme';

// Each weight is its own font family; a numeric fontWeight would make Android drop the family.
const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({ isDark, colors, tints }) {
  const { surface } = colors;
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...PaperDefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tints.green.fill,
      onPrimaryContainer: tints.green.text,
      secondaryContainer: tints.green.fill,
      onSecondaryContainer: tints.green.text,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.outline,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: tints.green.fill,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }) {
  const { primary, background, surface: card, text, border, accent: notification } = colors;
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: { primary, background, card, text, border, notification },
  };
}
