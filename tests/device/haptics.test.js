import * as Haptics from 'expo-haptics';
import { haptics } from '../../services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

describe('haptics', () => {
  it.each([
    ['playSuccess', 'success'],
    ['playError', 'error'],
  ])('%s plays the %s pattern', async (methodName, expectedType) => {
    await haptics[methodName]();

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expectedType);
  });
});
