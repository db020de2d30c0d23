import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'fakeSecureStore.';

export function createFakeSecureStore() {
  return {
    getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
    deleteItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
  };
}
