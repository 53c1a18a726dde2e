import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { liveQuery } from '@/src/api/trainQueries';
import { hasPosition } from '@/src/domain/geo';
import { riddenStartDate, statusOnBoard } from '@/src/domain/live/onBoard';
import { hasEnded, stopId } from '@/src/domain/live/progress';
import { leadingReading, readingSpeed } from '@/src/domain/live/ride';
import { runChoices, withShownRun } from '@/src/domain/live/runs';
import { currentSpeed } from '@/src/domain/live/speed';
import type { LiveStop } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { MINUTE_MS } from '@/src/domain/time';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { routeQuery } from '@/src/stores/savedRoutes';
import { findStation } from '@/src/stores/stations';
import { showToast } from '@/src/stores/toast';
import { useNow } from './useNow';
import { useRailQuery } from './useRailQuery';
import { useRememberSearch } from './useRememberSearch';
import { useRide } from './useRide';
import { useRunNotes } from './useRunNotes';
import { useStartDate } from './useStartDate';
import { useWording } from './useWording';

/** Some schedules come without positions. The station list has most of them. */
const withListedPositions = <T extends Schedule>(schedule: T): T => ({
  ...schedule,
  path: schedule.path.map((place) => {
    const station = hasPosition(place) ? null : findStation(place.code);
    return station ? { ...place, lat: station.lat, lng: station.lng } : place;
  }),
});

/** The active alarm, unless it is tied to another train or day. */
function useAlarmOnRun(trainNumber: string, startDate: string) {
  const alarm = useStore(alarmsStore, selectActiveAlarm);
  const isOnRun =
    (alarm?.trainNumber ?? trainNumber) === trainNumber &&
    (alarm?.run?.startDate ?? startDate) === startDate;
  return isOnRun ? alarm : null;
}

/** All that Live Status knows of one run: the provider's report, or the phone's when on board. */
export function useLiveRun(
  trainNumber: string,
  chosenDate: string | null,
  onChooseDate: (startDate: string) => void,
) {
  const { t } = useWording();
  const nowMs = useNow();
  // The route is asked for until it is saved, as "I'm on board" will need it with no signal.
  const timetable = useRailQuery(routeQuery(trainNumber), {
    isQuiet: true,
    pollMs: (route) => (route ? false : MINUTE_MS),
  });
  const schedule = useMemo(
    () => timetable.data && withListedPositions(timetable.data),
    [timetable.data],
  );

  const { startDate, isDeciding } = useStartDate(chosenDate, timetable, nowMs, onChooseDate);
  const result = useRailQuery(isDeciding ? null : liveQuery(trainNumber, startDate), {
    pollMs: (latest) => (latest && hasEnded(latest) ? false : MINUTE_MS),
  });
  const report = result.data;
  const { notes, setMyStop } = useRunNotes(trainNumber, startDate, report);
  useRememberSearch(
    report && { kind: 'live', params: { train: trainNumber, date: startDate } },
    report?.trainName,
  );

  const onBoard = useRide(schedule?.path, report?.positionKm ?? null);
  const reading = leadingReading(onBoard.ride, report);
  const live = useMemo(
    () => (schedule && reading ? statusOnBoard(schedule, startDate, reading, report) : report),
    [schedule, startDate, reading, report],
  );

  const shownRun = { startDate, delayMin: report?.delayMin ?? null };
  const riddenDate = schedule && reading ? riddenStartDate(schedule, shownRun, reading) : startDate;
  const switchRun = useEffectEvent((date: string) => {
    onChooseDate(date);
    showToast({ message: t('live_run_switched') });
  });
  useEffect(() => {
    if (riddenDate !== startDate) switchRun(riddenDate);
  }, [riddenDate, startDate]);

  const alarm = useAlarmOnRun(trainNumber, startDate);
  const isRefused = result.error?.kind === 'doesNotRun';
  const reportedState = live?.runState ?? (isRefused ? 'noRun' : undefined);

  return {
    nowMs,
    startDate,
    isDeciding,
    choices: withShownRun(runChoices(schedule?.train ?? null, nowMs), startDate, reportedState),
    schedule,
    result,
    live,
    speed: reading
      ? readingSpeed(reading, nowMs)
      : live && currentSpeed(live, notes.sightings, nowMs),
    isFromPhone: reading !== null,
    onBoard,
    notes,
    isSample: Boolean((report ?? schedule)?.sample),
    myStop: live?.stops.find((stop) => stopId(stop) === notes.myStopId),
    alarmKmAt: (stop: LiveStop) =>
      alarm?.destCode === currentStationCode(stop.stationCode) ? alarm.triggerKm : null,
    setMyStop,
  };
}

export type LiveRun = ReturnType<typeof useLiveRun>;
