import { useEffect, useEffectEvent, useState } from 'react';
import { likeliestStartDate } from '@/src/domain/live/runs';
import type { Schedule } from '@/src/domain/records/schedule';
import { istDate, SECOND_MS } from '@/src/domain/time';
import { markedStartDates } from '@/src/stores/runNotes';
import type { RailResult } from './useRailQuery';

const SCHEDULE_WAIT_MS = 1.5 * SECOND_MS;

/**
 * The run to show. With none chosen the timetable picks one, which is then made the choice so that
 * it cannot change under the traveller. Today's stands in when the timetable is slow or fails.
 */
export function useStartDate(
  chosenDate: string | null,
  schedule: RailResult<Schedule>,
  nowMs: number,
  onChoose: (startDate: string) => void,
) {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (chosenDate) return;
    const timer = setTimeout(() => setHasWaited(true), SCHEDULE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [chosenDate]);

  const train = chosenDate ? undefined : schedule.data?.train;
  const pickedDate = train && likeliestStartDate(train, nowMs, markedStartDates(train.number));
  const choose = useEffectEvent(onChoose);
  useEffect(() => {
    if (pickedDate) choose(pickedDate);
  }, [pickedDate]);

  const settledDate = chosenDate ?? pickedDate;
  return {
    startDate: settledDate ?? istDate(nowMs),
    isDeciding: !settledDate && !hasWaited && !schedule.error,
  };
}
