import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { likeliestRun } from '@/src/domain/run/choice';
import { journeyBoardingOn } from '@/src/domain/run/journey';
import type { JourneyLink } from '@/src/domain/run/link';
import { endsOnRoute } from '@/src/domain/run/ownStops';
import type { RunStatus } from '@/src/domain/run/status';
import { istDate, SECOND_MS } from '@/src/domain/time';
import { findRun } from '@/src/queries/findRun';
import { markedJourneys } from '@/src/stores/markedJourneys';
import type { RailResult } from './useRailQuery';

const LONGEST_WAIT_MS = 1.5 * SECOND_MS;

interface Options {
  route: Pick<RailResult<Schedule>, 'data' | 'error'>;
  savedReports: readonly RunStatus[];
  nowMs: number;
  onChoose: (startDate: string) => void;
}

function useChoice(startDate: string | undefined, onChoose: Options['onChoose']) {
  const choose = useEffectEvent(onChoose);
  useEffect(() => {
    if (startDate) choose(startDate);
  }, [startDate]);
}

/**
 * The run to show. If the link names none, one is found and put in the link, so that it cannot
 * change under the traveller. The best guess so far stands in while an answer is slow.
 */
export function useStartDate(link: JourneyLink, { route, savedReports, nowMs, onChoose }: Options) {
  const { trainNumber, startDate: chosenDate, boardingDate } = link;
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (chosenDate) return;
    const timer = setTimeout(() => setHasWaited(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [chosenDate]);

  const schedule = chosenDate ? null : route.data;
  const clues = schedule && {
    ...endsOnRoute(schedule.stops, link),
    markedDates: markedJourneys(trainNumber).map(({ startDate }) => startDate),
  };
  const boardedDate =
    clues && boardingDate && journeyBoardingOn(schedule.stops, boardingDate, clues)?.startDate;
  const found = useQuery({
    queryKey: ['run', trainNumber, clues],
    queryFn: clues && !boardedDate ? () => findRun(schedule, clues) : skipToken,
    gcTime: 0,
  });

  const foundDate = boardedDate || found.data?.startDate;
  useChoice(foundDate, onChoose);

  const knownDate = chosenDate ?? foundDate;
  const guess = clues && likeliestRun(schedule, { ...clues, reports: savedReports }, nowMs);
  // The day of boarding is often not the start date, so it stands in only when nothing else can.
  const mayGuess = hasWaited && !boardingDate;
  return {
    startDate: knownDate ?? guess?.startDate ?? boardingDate ?? istDate(nowMs),
    isDeciding: !knownDate && !mayGuess && (schedule !== null || !route.error),
  };
}

/** Where the route failed to load, any run's report can turn a boarding day into a start date. */
export function useStartDateFromReport(
  link: JourneyLink,
  report: LiveStatus | null,
  onChoose: Options['onChoose'],
) {
  const { startDate, boardingDate } = link;
  const journey =
    !startDate && boardingDate && report
      ? journeyBoardingOn(report.stops, boardingDate, link)
      : null;
  useChoice(journey?.startDate, onChoose);
}
