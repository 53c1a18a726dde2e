import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { hasPosition } from '@/src/domain/geo';
import { isWaitingToBoard, statusOnBoard } from '@/src/domain/live/onBoard';
import { leadingReading, readingSpeed } from '@/src/domain/live/ride';
import { currentSpeed } from '@/src/domain/live/speed';
import type { LiveStop } from '@/src/domain/records/live';
import type { PathPoint } from '@/src/domain/records/schedule';
import { callNearKm } from '@/src/domain/run/calls';
import { disruptionOf } from '@/src/domain/run/disruption';
import { journeyStops } from '@/src/domain/run/journey';
import type { JourneyLink, JourneyParams } from '@/src/domain/run/link';
import { isHoursAway, ownStops } from '@/src/domain/run/ownStops';
import { platformsOf } from '@/src/domain/run/platforms';
import { isSeenNow, seenAtKm } from '@/src/domain/run/progress';
import { haltOnPath, routeAsRun } from '@/src/domain/run/routeAsRun';
import { runStatus, type RunStatus } from '@/src/domain/run/status';
import { MINUTE_MS } from '@/src/domain/time';
import { alarmsStore, selectChosenAlarm } from '@/src/stores/alarms';
import { findStation } from '@/src/stores/stations';
import { useJourney, type OpenJourney } from './useJourney';
import { useOnBoard } from './useOnBoard';
import { useRiddenRun } from './useRiddenRun';

/** Some places come without positions. The station list has most of them. */
const withListedPositions = (path: PathPoint[]) =>
  path.map((place) => {
    const station = hasPosition(place) ? null : findStation(place.code);
    return station ? { ...place, lat: station.lat, lng: station.lng } : place;
  });

function useRoute({ schedule, status }: OpenJourney) {
  const timetabled = useMemo(
    () => schedule && { ...schedule, path: withListedPositions(schedule.path) },
    [schedule],
  );
  return useMemo(() => {
    const asRun = timetabled && status ? routeAsRun(timetabled, status) : timetabled;
    const path = withListedPositions(asRun?.path ?? status?.stops.map(haltOnPath) ?? []);
    return { asRun: asRun && { ...asRun, path }, path, timetabledPath: timetabled?.path };
  }, [timetabled, status]);
}

/** The active alarm and its stop, unless it is for another train or day, or the stop is behind. */
function useAlarmOnRun(status: RunStatus | null, isSample: boolean) {
  const alarm = useStore(alarmsStore, selectChosenAlarm);
  if (!alarm || !status || (alarm.isSample && !isSample)) return null;
  const { trainNumber, startDate, stops } = status;
  const isOnRun =
    (alarm.trainNumber ?? trainNumber) === trainNumber &&
    (alarm.run?.startDate ?? startDate) === startDate;
  const stop = alarm.run?.stopKm
    ? callNearKm(stops, alarm.destCode, alarm.run.stopKm)
    : journeyStops(stops, { toCode: alarm.destCode }, status)?.to;
  const isBehind = status.isTracked && stop?.progress === 'passed';
  return isOnRun && stop && !isBehind ? { stop, triggerKm: alarm.triggerKm } : null;
}

/** All that Live Status knows of a journey. On board, the phone's position outranks the report. */
export function useLiveRun(link: JourneyLink, onChange: (params: JourneyParams) => void) {
  const [isUnhurried, setIsUnhurried] = useState(false);
  const journey = useJourney(link, onChange, {
    pollMs: MINUTE_MS,
    isUnhurried,
    subject: 'report',
  });
  const { schedule, startDate, status: known, notes, nowMs } = journey;
  const { asRun, ...paths } = useRoute(journey);

  const onBoard = useOnBoard(asRun?.path, known && seenAtKm(known));
  const latest = leadingReading(onBoard.ride, known);
  const isWaiting = Boolean(latest && known && isWaitingToBoard(known, journey.ends, latest));
  const reading = isWaiting ? null : latest;
  useRiddenRun(journey, reading, onBoard.ride !== null);
  const status = useMemo(() => {
    if (!asRun || !reading) return known;
    // Someone on board shows that the train runs, whatever was said of it.
    const isRunning = known && known.runState !== 'cancelled';
    const base = isRunning ? known : runStatus({ startDate, schedule }, reading.atMs);
    return base && statusOnBoard(asRun, base, reading);
  }, [asRun, reading, known, startDate, schedule]);

  const own = status && ownStops(status, journey.ends, nowMs);
  const isSeen = status !== null && isSeenNow(status, nowMs);
  const canWait =
    (reading !== null && isSeen) || Boolean(status && own && isHoursAway(status, own, nowMs));
  if (canWait !== isUnhurried) setIsUnhurried(canWait);

  const alarm = useAlarmOnRun(status, journey.isSample);
  return {
    ...journey,
    ...paths,
    status,
    own,
    /** Of the whole run, where `own.state` is of the traveller's part. */
    stage: status && ownStops(status, {}, nowMs).state.stage,
    disruption: disruptionOf(status),
    platforms: useMemo(
      () => platformsOf(status?.stops ?? [], schedule?.stops, notes.platforms),
      [status, schedule, notes.platforms],
    ),
    isSeenNow: isSeen,
    speed: reading
      ? readingSpeed(reading, nowMs)
      : status && currentSpeed(status, notes.sightings, nowMs),
    onBoard: { ...onBoard, isWaiting },
    chooseDate(date: string) {
      // Otherwise the phone's position would choose the run again.
      if (date !== startDate) onBoard.stop();
      journey.chooseDate(date);
    },
    hasAlarm: alarm !== null,
    alarmKmAt: (stop: LiveStop) => (stop === alarm?.stop ? alarm.triggerKm : null),
  };
}

export type LiveRun = ReturnType<typeof useLiveRun>;
/** One that has a status to show. */
export type ShownRun = LiveRun & { [Key in 'status' | 'own']: NonNullable<LiveRun[Key]> };

export const isShown = (run: LiveRun): run is ShownRun => run.status !== null;
