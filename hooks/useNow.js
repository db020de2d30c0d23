import { MINUTE_MS } from '@respruce/rules';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs, now]);

  return now;
}
