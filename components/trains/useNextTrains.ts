import { useMemo } from 'react';
import type { RailResult } from '@/hooks/useRailQuery';
import { nextDepartures } from '@/src/domain/between/departures';
import type { StationPair } from '@/src/domain/between/places';
import { addDays, istDate } from '@/src/domain/time';
import { useDepartures } from './useDepartures';
import { useTimedTrains } from './useTimedTrains';

const SHOWN_COUNT = 3;

function whyNone({ data, error, isOffline }: RailResult<unknown>) {
  if (data) return 'commute_none' as const;
  if (error?.kind === 'notFound') return 'not_found' as const;
  if (isOffline) return 'connect_to_load' as const;
  return error ? ('load_failed' as const) : ('loading' as const);
}

/** The next few direct trains, which late in the day are tomorrow's. */
export function useNextTrains(pair: StationPair, nowMs: number) {
  const today = useTimedTrains(pair, istDate(nowMs));
  const isRunningOut =
    today.result.data !== null &&
    today.trains.filter(({ departsMs }) => departsMs > nowMs).length < SHOWN_COUNT;
  const tomorrow = useTimedTrains(pair, isRunningOut ? addDays(istDate(nowMs), 1) : null);
  const trains = useMemo(
    () => [...today.trains, ...tomorrow.trains],
    [today.trains, tomorrow.trains],
  );
  const { departures, lateFromYesterday } = useDepartures(pair, trains, {
    nowMs,
    isAutomatic: true,
  });

  return {
    next: nextDepartures([...lateFromYesterday, ...departures], SHOWN_COUNT, nowMs),
    whyNone: whyNone((isRunningOut ? tomorrow : today).result),
    timetable: today.result.data?.timetable ?? tomorrow.result.data?.timetable,
  };
}
