import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import {
  DAY_MS,
  daysBetween,
  istClock,
  istDate,
  istInstant,
  MINUTE_MS,
  minutesBetween,
} from '@/src/domain/time';
import type { RunRow } from './liveExceptions';
import { indexCoachOrders } from './routeFields';

type Run = Pick<LiveStatus, 'runState' | 'isTracked' | 'startDate'>;

export const instantOrNull = (atMs: number | null) => (atMs === null ? null : istInstant(atMs));

/** No train runs half a day early: such a time has lost a day at midnight. */
const withLostDay = (lateByMs: number) => (lateByMs < -DAY_MS / 2 ? lateByMs + DAY_MS : lateByMs);

export const soundDelayMin = (delayMin: number | null) =>
  delayMin === null ? null : minutesBetween(0, withLostDay(delayMin * MINUTE_MS));

function reported(scheduledMs: number | null, atMs: number | null, delayMin: number | null) {
  if (scheduledMs === null || atMs === null) return { atMs, delayMin: soundDelayMin(delayMin) };
  const lateByMs = withLostDay(atMs - scheduledMs);
  return { atMs: scheduledMs + lateByMs, delayMin: minutesBetween(0, lateByMs) };
}

const isReached = (row: RunRow) =>
  !row.isSkipped && (row.status === 'departed' || row.status === 'at-station');

function furthestIndex(rows: RunRow[], { runState }: Run) {
  const isServed = (row: RunRow) => row.isHalt && !row.isSkipped;
  if (runState === 'notStarted') return rows.findIndex(isServed);
  return rows.findLastIndex((row) => isReached(row) || (runState === 'arrived' && isServed(row)));
}

/** A row behind the train is passed even when its own report never came. */
function progressAt(row: RunRow, rowsAhead: number, { runState }: Run): LiveStop['progress'] {
  if (row.isSkipped || (runState === 'cancelled' && row.status !== 'departed')) return 'skipped';
  if (rowsAhead !== 0) return rowsAhead > 0 ? 'ahead' : 'passed';
  const isStanding = runState === 'notStarted' || runState === 'arrived';
  return isStanding || row.status === 'at-station' ? 'here' : 'passed';
}

/** RailRadar puts forecasts in its `actual…` fields too. Only a row's status tells them apart. */
function reportedTimes(row: RunRow, progress: LiveStop['progress'], run: Run) {
  if (!run.isTracked || progress === 'skipped') {
    return { actArr: null, actDep: null, expArr: null, expDep: null, delayMin: null };
  }
  const arrival = reported(row.scheduledArrival, row.actualArrival, row.delayArrival);
  const departure = reported(row.scheduledDeparture, row.actualDeparture, row.delayDeparture);
  const hasArrived =
    run.runState !== 'notStarted' &&
    isReached(row) &&
    (row.provenance !== 'predicted' || progress === 'here');
  const hasLeft = hasArrived && progress === 'passed';
  return {
    actArr: hasArrived ? instantOrNull(arrival.atMs) : null,
    actDep: hasLeft ? instantOrNull(departure.atMs) : null,
    expArr: hasArrived ? null : instantOrNull(arrival.atMs),
    expDep: hasLeft ? null : instantOrNull(departure.atMs),
    delayMin: arrival.delayMin ?? departure.delayMin,
  };
}

export function toStops(rows: RunRow[], run: Run): Pick<LiveStatus, 'stops' | 'coachOrders'> {
  const trainIndex = furthestIndex(rows, run);
  const { coachOrders, indexes } = indexCoachOrders(
    rows.map((row) => (row.isHalt ? row.coachPosition : null)),
  );
  const stops: LiveStop[] = [];

  rows.forEach((row, index) => {
    if (!row.isHalt) return;
    const { scheduledArrival: arrivalMs, scheduledDeparture: departureMs } = row;
    const dueMs = arrivalMs ?? departureMs;
    const previous = stops.at(-1) ?? { distanceKm: 0, dayOffset: 0 };
    const progress = progressAt(row, index - trainIndex, run);
    stops.push({
      seq: row.sequence,
      stationCode: row.stationCode,
      stationName: row.stationName ?? row.stationCode,
      schArr: arrivalMs === null ? null : istClock(arrivalMs),
      schDep: departureMs === null ? null : istClock(departureMs),
      ...reportedTimes(row, progress, run),
      haltMin: arrivalMs && departureMs ? Math.max(0, minutesBetween(arrivalMs, departureMs)) : 0,
      distanceKm: Math.round(row.distance ?? previous.distanceKm),
      platform: row.platform,
      dayOffset: dueMs === null ? previous.dayOffset : daysBetween(run.startDate, istDate(dueMs)),
      coachOrder: indexes[index] ?? null,
      progress,
    });
  });
  return { stops, coachOrders };
}
