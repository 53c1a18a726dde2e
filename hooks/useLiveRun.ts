import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { liveQuery } from '@/src/api/trainQueries';
import { hasPosition } from '@/src/domain/geo';
import { pathOfHalts } from '@/src/domain/live/mapScene';
import { riddenStartDate, statusOnBoard } from '@/src/domain/live/onBoard';
import { hasEnded, isOutdated, isSeenNow, isStillToCall, stopId } from '@/src/domain/run/progress';
import { leadingReading, readingSpeed } from '@/src/domain/live/ride';
import { runChoices, withShownRun } from '@/src/domain/live/runs';
import { currentSpeed } from '@/src/domain/live/speed';
import type { LiveStop } from '@/src/domain/records/live';
import type { PathPoint } from '@/src/domain/records/schedule';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { MINUTE_MS } from '@/src/domain/time';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { routeQuery } from '@/src/queries/routeQuery';
import { findStation } from '@/src/stores/stations';
import { showToast } from '@/src/stores/toast';
import { useNow } from './useNow';
import { useRailQuery } from './useRailQuery';
import { useRememberSearch } from './useRememberSearch';
import { useOnBoard } from './useOnBoard';
import { useRunNotes } from './useRunNotes';
import { useStartDate } from './useStartDate';
import { useWording } from './useWording';

/** Some schedules come without positions. The station list has most of them. */
const withListedPositions = (path: PathPoint[]) =>
  path.map((place) => {
    const station = hasPosition(place) ? null : findStation(place.code);
    return station ? { ...place, lat: station.lat, lng: station.lng } : place;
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
    () => timetable.data && { ...timetable.data, path: withListedPositions(timetable.data.path) },
    [timetable.data],
  );

  const { startDate: askedDate, isDeciding } = useStartDate(
    chosenDate,
    timetable,
    nowMs,
    onChooseDate,
  );
  const result = useRailQuery(isDeciding ? null : liveQuery(trainNumber, askedDate), {
    pollMs: (latest) => (latest && hasEnded(latest) ? false : MINUTE_MS),
  });
  const report = result.data;
  // Should the provider answer with another day's run, that run is named as what it is.
  const startDate = report?.startDate ?? askedDate;
  const { notes, setMyStop } = useRunNotes(trainNumber, startDate, report);
  useRememberSearch(
    report && { kind: 'live', params: { train: trainNumber, date: startDate } },
    report?.trainName,
  );

  const onBoard = useOnBoard(schedule?.path, report?.positionKm ?? null);
  const reading = leadingReading(onBoard.ride, report);
  const live = useMemo(
    () => (schedule && reading ? statusOnBoard(schedule, startDate, reading, report) : report),
    [schedule, startDate, reading, report],
  );

  const mapPath = useMemo(
    () => schedule?.path ?? withListedPositions(pathOfHalts(report?.stops ?? [])),
    [schedule, report],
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
  const alarmStop = live?.stops.find(
    (stop) =>
      (stop.progress === 'here' || isStillToCall(live, stop)) &&
      alarm?.destCode === currentStationCode(stop.stationCode),
  );
  const isRefused = result.error?.kind === 'doesNotRun';
  const reportedState =
    live && !isOutdated(live, nowMs) ? live.runState : isRefused ? 'noRun' : undefined;

  return {
    nowMs,
    startDate,
    isDeciding,
    choices: withShownRun(runChoices(schedule?.train ?? null, nowMs), startDate, reportedState),
    schedule,
    mapPath,
    result,
    live,
    isSeenNow: live !== null && isSeenNow(live, nowMs),
    speed: reading
      ? readingSpeed(reading, nowMs)
      : live && currentSpeed(live, notes.sightings, nowMs),
    isFromPhone: reading !== null,
    onBoard,
    notes,
    isSample: Boolean((report ?? schedule)?.sample),
    myStop: live?.stops.find((stop) => stopId(stop) === notes.myStopId),
    alarmStop,
    alarmKmAt: (stop: LiveStop) => (alarm && stop === alarmStop ? alarm.triggerKm : null),
    setMyStop,
  };
}

export type LiveRun = ReturnType<typeof useLiveRun>;
