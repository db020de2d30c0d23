import * as SecureStore from 'expo-secure-store';
import { secureStore } from '../../services/device/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

describe('secureStore', () => {
  it('writes entries that a background task can read while the phone is locked', async () => {
    await secureStore.setItem('sessionToken', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'value', {
      keychainAccessible: 'after-first-unlock',
    });
  });
});
