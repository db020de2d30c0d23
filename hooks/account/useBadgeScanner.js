import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { scanBadge } from '../../services/api/badges';
import { useDevice } from '../useDevice';

// The camera reports a code many times a second. It counts as new after this long out of view.
const RESCAN_DELAY_MS = 2000;

async function verifyCode(code) {
  try {
    return await scanBadge(code);
  } catch (error) {
    // The server refuses text with binary content, which no badge has.
    if (error.code === 'invalid_request') return { isValid: false };
    throw error;
  }
}

/** Returns the `scan` mutation of the latest code, and a handler for the camera's reports. */
export function useBadgeScanner() {
  const { haptics } = useDevice();
  const lastSeenTimesRef = useRef(new Map());
  const scan = useMutation({ mutationFn: verifyCode });

  function startScan(code) {
    // Callbacks passed to `mutate` run for the latest call only, so the haptic matches the screen.
    scan.mutate(code, {
      onSettled: (result) => (result?.isValid ? haptics.playSuccess() : haptics.playError()),
    });
  }

  function handleCodeDetected(code) {
    const now = Date.now();
    const lastSeenTime = lastSeenTimesRef.current.get(code) ?? -Infinity;
    lastSeenTimesRef.current.set(code, now);
    if (now - lastSeenTime > RESCAN_DELAY_MS) startScan(code);
  }

  return { scan, handleCodeDetected, retryScan: () => startScan(scan.variables) };
}
