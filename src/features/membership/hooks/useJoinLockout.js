import { useEffect, useState } from 'react';

import { usePreference } from '@/api/session/usePreference';

const SECOND_MS = 1000;

/** Mirrors the server's lockout, so that its countdown continues when the screen is reopened. */
export function useJoinLockout() {
  const [lockedUntilMs = 0, saveLockedUntilMs] = usePreference('joinLockedUntilMs');
  const [nowMs, setNowMs] = useState(() => Date.now());
  const remainingSec = Math.max(Math.ceil((lockedUntilMs - nowMs) / SECOND_MS), 0);
  const isLocked = remainingSec > 0;

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isLocked]);

  function startLockout(durationSec) {
    const startMs = Date.now();
    setNowMs(startMs);
    return saveLockedUntilMs(startMs + durationSec * SECOND_MS);
  }

  return { isLocked, remainingSec, startLockout };
}
