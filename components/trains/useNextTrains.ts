import { useMemo } from 'react';
import { useRailQuery, type RailResult } from '@/hooks/useRailQuery';
import { betweenQuery } from '@/src/api/betweenQuery';
import { nextDepartures, timedTrain } from '@/src/domain/between/departures';
import type { StationPair } from '@/src/domain/between/places';
import { addDays, HOUR_MS, istDate } from '@/src/domain/time';
import { useDepartures } from './useDepartures';

const SHOWN_COUNT = 3;
/** Home is opened often, and a day's list seldom changes. */
const LIST_FRESH_MS = 6 * HOUR_MS;

function useDay({ from, to }: StationPair, date: string, isNeeded: boolean) {
  const query = { ...betweenQuery({ from, to, date }), freshForMs: LIST_FRESH_MS };
  const result = useRailQuery(isNeeded ? query : null, { isQuiet: true, isAutomatic: true });
  const listed = result.data?.trains;
  const trains = useMemo(
    () => listed?.map((train) => timedTrain(train, date)) ?? [],
    [listed, date],
  );
  return { result, trains };
}

function whyNone({ data, error, isOffline }: RailResult<unknown>) {
  if (data) return 'commute_none' as const;
  if (isOffline) return 'connect_to_load' as const;
  return error ? ('load_failed' as const) : ('loading' as const);
}

/** The next few direct trains, which late in the day are tomorrow's. */
export function useNextTrains(pair: StationPair, nowMs: number) {
  const today = useDay(pair, istDate(nowMs), true);
  const isRunningOut =
    today.result.data !== null &&
    today.trains.filter(({ departsMs }) => departsMs > nowMs).length < SHOWN_COUNT;
  const tomorrow = useDay(pair, addDays(istDate(nowMs), 1), isRunningOut);
  const trains = useMemo(
    () => [...today.trains, ...tomorrow.trains],
    [today.trains, tomorrow.trains],
  );
  const { departures } = useDepartures(pair.from, trains, { nowMs, isAutomatic: true });

  return {
    next: nextDepartures(departures, SHOWN_COUNT, nowMs),
    whyNone: whyNone((isRunningOut ? tomorrow : today).result),
    timetable: today.result.data?.timetable ?? tomorrow.result.data?.timetable,
  };
}
