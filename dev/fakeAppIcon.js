import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const STORAGE_KEY = 'fakeAppIcon';

export function createFakeAppIcon() {
  return {
    closesAppOnChange: Platform.OS === 'android',
    getIconId: async () => (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'Default',
    setIcon: (iconId) => AsyncStorage.setItem(STORAGE_KEY, iconId),
  };
}
