import { useEffect, useReducer } from 'react';

const TIMEOUTS_MS_BY_STATUS = { loading: 20_000, starting: 10_000 };

// YouTube has no code for "sign in". An age-restricted video gives 101 or 150, and the bot check
// may raise no error and never start.
const STATUSES_BY_ERROR_CODE = new Map([
  [2, 'unavailable'],
  [100, 'unavailable'],
  [101, 'sign_in_required'],
  [150, 'sign_in_required'],
]);

function reduceStatus(status, { type, code }) {
  switch (type) {
    case 'play_requested':
      return status === 'loading' || status === 'idle' ? 'starting' : status;
    case 'autoplay_blocked':
    case 'paused':
      return status === 'starting' ? 'idle' : status;
    case 'playing':
      return 'started';
    case 'error':
      return STATUSES_BY_ERROR_CODE.get(code) ?? 'failed';
    case 'timeout':
      return status === 'starting' ? 'sign_in_required' : 'failed';
    default:
      return status;
  }
}

/**
 * Derives a status from a player's events: 'loading', 'idle', 'starting' or 'started', or one of
 * the failures 'sign_in_required', 'unavailable' and 'failed'.
 */
export function useVideoPlayback() {
  const [status, handlePlayerEvent] = useReducer(reduceStatus, 'loading');
  const timeoutMs = TIMEOUTS_MS_BY_STATUS[status];

  useEffect(() => {
    if (!timeoutMs) return undefined;
    const timer = setTimeout(() => handlePlayerEvent({ type: 'timeout' }), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs]);

  return { status, handlePlayerEvent };
}
