import { MINUTE_MS } from '@respruce/rules';
import { create } from 'zustand';

const MAX_UNCONFIRMED_MS = 5 * MINUTE_MS;

/**
 * The latest position, shared between screens. It is never written to storage. `confirmedAt` is the
 * last time at which the position was known to be current.
 */
export const usePositionStore = create(() => ({ position: null, confirmedAt: 0 }));

export function storePosition(position) {
  usePositionStore.setState({ position, confirmedAt: Date.now() });
}

export function confirmPosition() {
  usePositionStore.setState({ confirmedAt: Date.now() });
}

export function discardStalePosition() {
  const unconfirmedMs = Date.now() - usePositionStore.getState().confirmedAt;
  if (unconfirmedMs > MAX_UNCONFIRMED_MS) usePositionStore.setState({ position: null });
}
