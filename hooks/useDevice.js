import { use } from 'react';
import { DeviceContext } from '../context/DeviceContext';

/**
 * Returns the device adapters that the entry point passed to the app.
 *
 * @returns {typeof import('../services/device').phoneDevice}
 */
export function useDevice() {
  return use(DeviceContext);
}
