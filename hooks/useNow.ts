import { useEffect, useState } from 'react';
import { clockStore, dropOffsetIfClockWasSet, trueNowMs } from '@/src/device/clock';
import { SECOND_MS } from '@/src/domain/time';
import { useIsAppActive } from './useIsAppActive';

/** The time in epoch milliseconds. It ticks only while the app is in the foreground. */
export function useNow(tickMs = 15 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(trueNowMs);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    const tick = () => {
      dropOffsetIfClockWasSet();
      setNowMs((shownMs) =>
        Math.abs(trueNowMs() - shownMs) < SECOND_MS / 2 ? shownMs : trueNowMs(),
      );
    };
    tick();
    const timer = setInterval(tick, tickMs);
    const unsubscribe = clockStore.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isAppActive, tickMs]);

  return nowMs;
}
