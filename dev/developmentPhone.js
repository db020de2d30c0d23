import Constants from 'expo-constants';
import { phoneDevice } from '../services/device';
import { createPhoneNetwork } from './createPhoneNetwork';

/** Returns the real adapters, pointed at `apiPort` on the computer that runs Metro. */
export function createDevelopmentPhone(apiPort) {
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return {
    ...phoneDevice,
    network: createPhoneNetwork(phoneDevice.network, { hostname, port: apiPort }),
  };
}
