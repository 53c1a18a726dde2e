import { useMemo } from 'react';
import { useDisruptions } from '@/hooks/useDisruptions';
import { useRailQuery } from '@/hooks/useRailQuery';
import { boardQuery } from '@/src/api/boardQuery';
import {
  departureOf,
  isDueSoon,
  mayBeOnBoard,
  type TimedTrain,
} from '@/src/domain/between/departures';
import { MINUTE_MS } from '@/src/domain/time';

const BOARD_POLL_MS = 2 * MINUTE_MS;

/** One call for the station's board gives all its next trains their delay and platform. */
export function useDepartures(
  stationCode: string,
  trains: readonly TimedTrain[],
  { nowMs, isAutomatic = false }: { nowMs: number; isAutomatic?: boolean },
) {
  const fromHere = trains.filter(({ train }) => train.fromCode === stationCode);
  const isAnyDueSoon = fromHere.some((timed) => isDueSoon(timed, nowMs));
  const needsBoard = isAutomatic
    ? isAnyDueSoon
    : fromHere.some((timed) => mayBeOnBoard(timed, nowMs));
  const board = useRailQuery(needsBoard ? boardQuery(stationCode) : null, {
    isQuiet: true,
    isAutomatic,
    pollMs: isAnyDueSoon ? BOARD_POLL_MS : undefined,
  });
  const findDisruption = useDisruptions(trains.length > 0);

  const departures = useMemo(
    () => trains.map((timed) => departureOf(timed, { board: board.data, findDisruption }, nowMs)),
    [trains, board.data, findDisruption, nowMs],
  );
  return { departures, refreshBoard: board.refresh };
}
