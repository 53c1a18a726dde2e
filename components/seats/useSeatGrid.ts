import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useRailQuery, type RailResult } from '@/hooks/useRailQuery';
import { seatGridQuery } from '@/src/api/seatQueries';
import { trueNowMs } from '@/src/device/clock';
import type { Reply } from '@/src/domain/records/reply';
import type { SeatGrid, SeatJourney } from '@/src/domain/records/seats';
import { hasGaps, reloadAfterMs } from '@/src/domain/seats/grid';
import { SECOND_MS } from '@/src/domain/time';

/** Together the tries outlast the minute over which the proxy counts provider calls. */
const RETRY_AFTER_MS = 13 * SECOND_MS;
const RETRIES_MAX = 5;

const OUT_OF_CALLS_CODES = ['TOO_MANY_REQUESTS', 'BUDGET_SPENT'];

export interface SeatGridResult extends RailResult<Reply<SeatGrid>> {
  /** What is missing will be asked for again without a tap. */
  isMending: boolean;
}

const needsMending = ({ data, error }: RailResult<Reply<SeatGrid>>) =>
  OUT_OF_CALLS_CODES.includes(error?.details.code ?? '') ||
  (data !== null && (data.stale || hasGaps(data)));

/**
 * The grid, which reloads when a booking opens and while parts of it are missing. A traveller is
 * waiting for both, so they are refreshes and not polls, which the proxy serves last.
 */
export function useSeatGrid(journey: SeatJourney | null): SeatGridResult {
  const query = journey && seatGridQuery(journey);
  const result = useRailQuery(query);
  const { data, isFetching, isOffline, refresh } = result;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  const mendedKey = needsMending(result) ? query?.key : undefined;
  const [retries, setRetries] = useState({ key: mendedKey, count: 0 });
  if (retries.key !== mendedKey && !isFetching) setRetries({ key: mendedKey, count: 0 });
  const isMending = mendedKey !== undefined && !isOffline && retries.count < RETRIES_MAX;

  const isIdleInView = isFocused && isAppActive && !isOffline && !isFetching;
  useEffect(() => {
    const waitMs = Math.min(
      isMending ? RETRY_AFTER_MS : Infinity,
      reloadAfterMs(data, trueNowMs()),
    );
    if (!isIdleInView || waitMs === Infinity) return;
    const timer = setTimeout(() => {
      setRetries({ ...retries, count: retries.count + 1 });
      refresh();
    }, waitMs);
    return () => clearTimeout(timer);
  }, [isIdleInView, isMending, data, retries, refresh]);

  return { ...result, isMending };
}
