import { createContext, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useDevice } from '../hooks/useDevice';
import { useSettingsStore } from '../stores/settingsStore';
import { createPaperTheme } from '../styles/libraryThemes';
import { darkTheme, lightTheme } from '../styles/theme';

export const AppThemeContext = createContext(lightTheme);

export function AppThemeProvider({ children }) {
  const device = useDevice();
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    device.appearance.setColorScheme(appearance);
    device.appearance.setRootBackground(theme.colors.background);
  }, [device, appearance, theme]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </AppThemeContext>
  );
}
