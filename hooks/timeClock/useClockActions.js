import { CLOCK_IN_RADIUS_METERS } from '@respruce/rules';
import { useMutation } from '@tanstack/react-query';
import { enqueueClockAction, syncClockQueue } from '../../services/clockQueue';
import { getClockState } from '../../services/clockState';
import { showToast } from '../../stores/toastStore';
import { buildClockIn, buildClockOut } from '../../utils/clockActions';
import { useDevice } from '../useDevice';
import { useProximityCheck } from '../usePosition';
import { useSessionUser } from '../useSession';

const CLOCK_OUT_POSITION_TIMEOUT_MS = 3000;

async function submitClockAction(userId, action, positionPromise) {
  try {
    await enqueueClockAction(userId, action, positionPromise);
  } catch {
    showToast("Your phone couldn't save this. Keep the app open until it has synced.");
  }
  syncClockQueue();
}

async function findClockOutPosition(geolocation) {
  if ((await geolocation.getPermission()) !== 'granted') return null;
  return geolocation.getPosition({ timeoutMs: CLOCK_OUT_POSITION_TIMEOUT_MS });
}

/** Returns a mutation that takes a role. Its `data` is the result of assessProximity. */
export function useClockIn(warehouse) {
  const userId = useSessionUser().id;
  const { haptics } = useDevice();
  const checkProximity = useProximityCheck();

  async function clockIn(role) {
    const proximity = await checkProximity(warehouse, CLOCK_IN_RADIUS_METERS);
    // A sign-out, a second tap or the watch may have changed the state while the position loaded.
    const clockState = getClockState(userId);
    if (proximity.outcome !== 'within') {
      haptics.playError();
    } else if (clockState && !clockState.openShift) {
      await submitClockAction(userId, buildClockIn(role, proximity.position));
      haptics.playSuccess();
    }
    return proximity;
  }

  return useMutation({ mutationFn: clockIn });
}

/** Returns a function that ends the open shift now. */
export function useClockOut() {
  const userId = useSessionUser().id;
  const { geolocation } = useDevice();

  return async function clockOut() {
    const openShift = getClockState(userId)?.openShift;
    if (!openShift) return;
    await submitClockAction(userId, buildClockOut(openShift), findClockOutPosition(geolocation));
  };
}
