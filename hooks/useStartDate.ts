import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { liveQuery } from '@/src/api/trainQueries';
import { isOnItsWay } from '@/src/domain/run/progress';
import { likeliestStartDate, overdueStartDate } from '@/src/domain/live/runs';
import type { Schedule } from '@/src/domain/records/schedule';
import { istDate, SECOND_MS } from '@/src/domain/time';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { markedStartDates } from '@/src/stores/runNotes';
import { useRailQuery, type RailResult } from './useRailQuery';

const SCHEDULE_WAIT_MS = 1.5 * SECOND_MS;

/**
 * The run to show. With none chosen, one is picked by the timetable and the report of any overdue
 * run, then made the choice so that it cannot change under the traveller. The best guess so
 * far stands in when an answer is slow or fails.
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
  const alarm = useStore(alarmsStore, selectActiveAlarm);
  const alarmDates = alarm?.run && alarm.trainNumber === train?.number ? [alarm.run.startDate] : [];
  const marked = train ? [...markedStartDates(train.number), ...alarmDates] : [];

  const overdueDate = train && overdueStartDate(train, nowMs, marked);
  const overdue = useRailQuery(overdueDate ? liveQuery(train.number, overdueDate) : null, {
    isQuiet: true,
  });
  const isAsking = overdue.isRestoring || overdue.isFetching;
  const likeliestDate =
    overdue.data && isOnItsWay(overdue.data)
      ? overdueDate
      : train && likeliestStartDate(train, nowMs, marked);

  const pickedDate = isAsking ? null : likeliestDate;
  const choose = useEffectEvent(onChoose);
  useEffect(() => {
    if (pickedDate) choose(pickedDate);
  }, [pickedDate]);

  return {
    startDate: chosenDate ?? likeliestDate ?? istDate(nowMs),
    isDeciding: !chosenDate && !pickedDate && !hasWaited && !schedule.error,
  };
}
