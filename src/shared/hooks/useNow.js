import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/shared/utils/time';

import { useOnForeground } from './useOnForeground';

/** The current time, renewed every full minute, so that screens follow deadlines and midnight. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS) + 1;
    const timer = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);

  // Timers do not run in the background.
  useOnForeground(() => setNow(new Date()));

  return now;
}
