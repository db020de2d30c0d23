import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  /** Makes the keyboard and system sheets follow `preference`: 'light', 'dark' or 'system'. */
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setRootBackground: (color) => setBackgroundColorAsync(color),
};
