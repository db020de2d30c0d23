import { registerBackgroundSync } from './registerBackgroundSync';
import { registerShiftSurfaceHandlers } from './registerShiftSurfaceHandlers';

/** Call from the entry module: the system can run these handlers without mounting the app. */
export function registerBackgroundHandlers(device) {
  registerBackgroundSync(device);
  registerShiftSurfaceHandlers(device);
}
