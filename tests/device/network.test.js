import { addEventListener } from '@react-native-community/netinfo';
import { network } from '../../services/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('network.watchConnection', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    addEventListener.mockImplementation((notify) => notify({ isConnected }));

    network.watchConnection(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
