import { useMemo } from 'react';
import { useDisruptions } from '@/hooks/useDisruptions';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useHasProvider } from '@/hooks/useService';
import { boardQuery } from '@/src/api/boardQuery';
import {
  canBeCaught,
  departureOf,
  isDueSoon,
  type TimedTrain,
} from '@/src/domain/between/departures';
import type { StationPair } from '@/src/domain/between/places';
import { boardingDates } from '@/src/domain/board/goingTo';
import { addDays, istDate, MINUTE_MS } from '@/src/domain/time';
import { useTimedTrains } from './useTimedTrains';

const BOARD_POLL_MS = 2 * MINUTE_MS;

/** One call for the station's board gives all its next trains their delay and platform. */
export function useDepartures(
  pair: StationPair,
  trains: readonly TimedTrain[],
  { nowMs, isAutomatic = false }: { nowMs: number; isAutomatic?: boolean },
) {
  const today = istDate(nowMs);
  const fromHere = trains.filter(({ train }) => train.fromCode === pair.from);
  const isAnyDueSoon = fromHere.some((timed) => isDueSoon(timed, nowMs));
  const isAskedForToday =
    !isAutomatic && fromHere.some(({ departsMs }) => istDate(departsMs) === today);
  const needsBoard = useHasProvider() && (isAnyDueSoon || isAskedForToday);
  const { data: board, refresh } = useRailQuery(needsBoard ? boardQuery(pair.from) : null, {
    isQuiet: true,
    isAutomatic,
    pollMs: isAnyDueSoon ? BOARD_POLL_MS : undefined,
  });
  const findDisruption = useDisruptions(trains.length > 0);

  const yesterday = addDays(today, -1);
  const late = [...(board?.entries ?? []), ...(board?.later ?? [])].filter(
    ({ delayMin }) => delayMin,
  );
  const yesterdays = useTimedTrains(
    pair,
    boardingDates(late).includes(yesterday) ? yesterday : null,
  ).trains;

  const known = useMemo(() => {
    const standing = (timed: TimedTrain) => departureOf(timed, { board, findDisruption }, nowMs);
    return {
      departures: trains.map(standing),
      /** Due before midnight, and still to come. */
      lateFromYesterday: yesterdays.map(standing).filter(canBeCaught),
    };
  }, [trains, yesterdays, board, findDisruption, nowMs]);
  return { ...known, refreshBoard: refresh };
}
