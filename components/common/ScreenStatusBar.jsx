import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's text to 'light' or 'dark' while this screen is focused. */
export default function ScreenStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
