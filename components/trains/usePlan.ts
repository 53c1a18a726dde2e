import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useDisruptedRuns } from '@/hooks/useDisruptions';
import { useTimetable } from '@/hooks/useTimetable';
import { hasPosition } from '@/src/domain/geo';
import { changeTimesFor } from '@/src/domain/planner/changeTimes';
import { networkOf } from '@/src/domain/planner/network';
import { planJourneys } from '@/src/domain/planner/plan';
import { finishInSlices } from '@/src/domain/planner/steps';
import type { BetweenSearch } from '@/src/domain/records/between';
import { istDate } from '@/src/domain/time';
import { changeTimeStore } from '@/src/stores/changeTime';
import { findStation } from '@/src/stores/stations';

function positionOf(code: string) {
  const station = findStation(code);
  return station && hasPosition(station) ? station : null;
}

/** The journeys with changes. The search runs in slices, so the screen answers touches meanwhile. */
export function usePlan(search: BetweenSearch, presentMs: number) {
  const timetable = useTimetable();
  const { changeMin } = useStore(changeTimeStore);
  const disrupted = useDisruptedRuns(timetable !== null) ?? [];
  const question = {
    ...search,
    change: changeTimesFor(changeMin),
    notBeforeMs: search.date === istDate(presentMs) ? presentMs : undefined,
    cancelled: disrupted
      .filter(({ kinds }) => kinds.includes('cancelled'))
      .map(({ trainNumber, startDate }) => ({ trainNumber, startDate })),
  };
  const { data, isFetching } = useQuery({
    queryKey: ['plan', timetable?.edition.id, question],
    queryFn: timetable
      ? ({ signal }) => finishInSlices(planJourneys(timetable, { ...question, positionOf }), signal)
      : skipToken,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return { plan: data ?? null, isPlanning: isFetching };
}

/** Builds the planner's index while the form is being filled in, so the first search need not. */
export function usePlannerWarmUp() {
  const timetable = useTimetable();
  useQuery({
    queryKey: ['planner', timetable?.edition.id],
    queryFn: timetable
      ? ({ signal }) => finishInSlices(networkOf(timetable), signal).then(() => null)
      : skipToken,
    staleTime: Infinity,
  });
}
