import { enqueueClockOutOnce, syncShiftSurfaces } from '../services/shiftSurfaces';
import { buildClockOut } from '../utils/clockActions';
import { initializeApp } from './initializeApp';

export function registerShiftSurfaceHandlers(device) {
  async function handleRefresh() {
    await initializeApp(device);
    await syncShiftSurfaces(device);
  }

  async function handleClockOut({ userId, shift }) {
    // Stamped first, because a cold start takes a while.
    const clockOut = buildClockOut(shift);
    await initializeApp(device);
    // After a failed write the action is still queued in memory, so the sync can deliver it.
    await enqueueClockOutOnce(userId, clockOut).catch(console.warn);
    await syncShiftSurfaces(device);
  }

  device.shiftSurfaces.registerHandlers({ onRefresh: handleRefresh, onClockOut: handleClockOut });
}
