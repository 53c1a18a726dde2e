import { useMemo } from 'react';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { betweenClassesQuery, betweenQuery } from '@/src/api/betweenQuery';
import { timedTrain } from '@/src/domain/between/departures';
import { trainsInView, type TrainView } from '@/src/domain/between/filters';
import { withClassesOf } from '@/src/domain/between/trainList';
import type { BetweenSearch } from '@/src/domain/records/between';
import { SECOND_MS } from '@/src/domain/time';
import { useDepartures } from './useDepartures';

/** The proxy's budget is by the minute, so each ask may bring a few more trains' classes. */
const MORE_CLASSES_MS = 30 * SECOND_MS;

/** A day's direct trains. Classes cost the provider a call a train, so only a filter asks for them. */
export function useTrainsBetween(search: BetweenSearch, view: TrainView, nowMs: number) {
  const result = useRailQuery(betweenQuery(search));
  const found = result.data?.trains;
  useRememberSearch(result.data && { kind: 'trains', params: { ...search } });

  const classed = useRailQuery(
    found && view.filters.classCode ? betweenClassesQuery(search, trainsInView(found, view)) : null,
    {
      isQuiet: true,
      pollMs: (reply) =>
        reply && trainsInView(reply.trains, view).every(({ classes }) => classes)
          ? false
          : MORE_CLASSES_MS,
    },
  );
  const trains = useMemo(
    () => withClassesOf(classed.data?.trains ?? [], found ?? []),
    [classed.data, found],
  );
  const inView = useMemo(
    () => trainsInView(trains, view).map((train) => timedTrain(train, search.date)),
    [trains, view, search.date],
  );
  const { departures, lateFromYesterday, refreshBoard } = useDepartures(search, inView, { nowMs });

  function refresh() {
    result.refresh();
    refreshBoard();
  }

  return {
    result: { ...result, refresh },
    trains,
    departures,
    lateFromYesterday: lateFromYesterday.filter(
      ({ train }) => trainsInView([train], view).length > 0,
    ),
    isCheckingClasses: classed.isFetching && !classed.data,
  };
}
export type TrainsOfDay = ReturnType<typeof useTrainsBetween>;
