import { useEffect, useEffectEvent, useRef } from 'react';
import type { RideReading } from '@/src/domain/live/ride';
import { likeliestRun } from '@/src/domain/run/choice';
import { showToast } from '@/src/stores/toast';
import type { OpenJourney } from './useJourney';
import { useWording } from './useWording';

/** Switches to the run that fits the phone's place, when the one on screen does not. */
export function useRiddenRun(
  { schedule, startDate, reports, chooseDate }: OpenJourney,
  reading: RideReading | null,
  isRiding: boolean,
) {
  const { t, date } = useWording();
  const clues = { ridingAtKm: reading?.km, markedDates: [startDate], reports };
  const riddenDate =
    schedule && reading ? likeliestRun(schedule, clues, reading.atMs).startDate : startDate;

  // Each run's report can argue for the other, so a ride never returns to one that it has left.
  const leftDates = useRef(new Set<string>());
  useEffect(() => leftDates.current.clear(), [isRiding]);

  const switchTo = useEffectEvent((nextDate: string) => {
    leftDates.current.add(startDate);
    chooseDate(nextDate);
    showToast({ message: t('live_run_switched', { date: date(nextDate) }) });
  });
  useEffect(() => {
    if (riddenDate !== startDate && !leftDates.current.has(riddenDate)) switchTo(riddenDate);
  }, [riddenDate, startDate]);
}
