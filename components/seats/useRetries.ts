import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { RailResult } from '@/hooks/useRailQuery';
import { trueNowMs } from '@/src/device/clock';
import type { Provenance } from '@/src/domain/records/reply';
import type { SeatGrid } from '@/src/domain/records/seats';
import { hasGaps, nextOpening, reloadAfterMs } from '@/src/domain/seats/grid';
import { SECOND_MS } from '@/src/domain/time';

/** Quick at first, as Tatkal sells out in minutes. Together they outlast the proxy's minute. */
const RETRY_WAITS_MS = [5, 10, 15, 20, 25].map((seconds) => seconds * SECOND_MS);
/** With nothing at all on show, the waits are gone through this many times. */
const ROUNDS_WHILE_EMPTY = 3;

/**
 * Asks again while seats are missing, and when a booking opens. A traveller is waiting for both,
 * so they are refreshes and not polls, which the proxy serves last. Returns whether what is missing
 * will be asked for without a tap.
 */
export function useRetries(
  key: string | undefined,
  result: RailResult<Provenance>,
  grids: SeatGrid[],
) {
  const { data, error, isFetching, isOffline, refresh } = result;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  const gapCount = grids.filter(hasGaps).length;
  const isIncomplete = error ? error.kind === 'unavailable' : data?.stale || gapCount > 0;
  // Each grid that fills in starts the count afresh.
  const trouble = isIncomplete ? `${key} ${gapCount}` : null;
  const [retries, setRetries] = useState({ trouble, count: 0 });
  if (retries.trouble !== trouble && !isFetching) setRetries({ trouble, count: 0 });
  const retriesMax = RETRY_WAITS_MS.length * (data ? 1 : ROUNDS_WHILE_EMPTY);
  const willRetry = isIncomplete && !isOffline && retries.count < retriesMax;

  const opensAt =
    error?.details.reopensAt ?? nextOpening(grids.flatMap(({ cells }) => cells))?.opensAt;
  const isIdleInView = isFocused && isAppActive && !isOffline && !isFetching;
  useEffect(() => {
    const waitMs = Math.min(
      (willRetry && RETRY_WAITS_MS[retries.count % RETRY_WAITS_MS.length]) || Infinity,
      opensAt ? reloadAfterMs(opensAt, trueNowMs()) : Infinity,
    );
    if (!isIdleInView || waitMs === Infinity) return;
    const timer = setTimeout(() => {
      setRetries({ ...retries, count: retries.count + 1 });
      refresh();
    }, waitMs);
    return () => clearTimeout(timer);
  }, [isIdleInView, willRetry, opensAt, retries, refresh]);

  return willRetry;
}
