import { use, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppThemeContext } from '../context/AppThemeContext';

export function useAppTheme() {
  return use(AppThemeContext);
}

/** Builds a style sheet from the current theme. Define `createStyles` at module level. */
export function useStyles(createStyles) {
  const theme = useAppTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
