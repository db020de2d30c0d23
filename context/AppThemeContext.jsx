import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettingsStore } from '../stores/settingsStore';
import { createPaperTheme } from '../styles/libraryThemes';
import { darkTheme, lightTheme } from '../styles/theme';

export const AppThemeContext = createContext(lightTheme);

export function AppThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </AppThemeContext>
  );
}
