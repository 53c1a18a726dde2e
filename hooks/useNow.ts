import { useEffect, useState } from 'react';
import { SECOND_MS } from '@/src/domain/time';
import { useIsAppActive } from './useIsAppActive';

/** The time in epoch milliseconds. It ticks only while the app is in the foreground. */
export function useNow(tickMs = 15 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    const tick = () =>
      setNowMs((shownMs) =>
        Math.abs(Date.now() - shownMs) < SECOND_MS / 2 ? shownMs : Date.now(),
      );
    tick();
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [isAppActive, tickMs]);

  return nowMs;
}
