import type { LiveStop } from '../records/live';
import type { Schedule } from '../records/schedule';
import { bestArrival } from '../run/bestTimes';
import { MOST_EARLY_MS } from '../run/choice';
import { journeyStops, type Ends } from '../run/journey';
import { legAtKm } from '../run/path';
import type { RunStatus } from '../run/status';
import { scheduledArrivalMs, scheduledDepartureMs } from '../run/stopTimes';
import { dueAtKmMs } from '../run/timing';
import { clockMinutesBetween, istInstant, MINUTE_MS, minutesBetween } from '../time';
import type { RideReading } from './ride';

/** A train is up to 600 m long, and stops' distances are rounded to the kilometre. */
const AT_STATION_KM = 1;
const HALF_PLATFORM_KM = 0.25;
const EARLY_TO_BOARD_MS = 5 * MINUTE_MS;

function stopsAround({ km, standstill }: RideReading, known: LiveStop[]) {
  const served = known.filter(({ progress }) => progress !== 'skipped');
  const awayKm = (stop: LiveStop) => Math.abs(stop.distanceKm - km);
  // A train still rolling along the platform has not passed the station.
  const isReached = (stop: LiveStop) =>
    standstill !== null || km >= stop.distanceKm - HALF_PLATFORM_KM;
  const [here] = served
    .filter((stop) => awayKm(stop) <= AT_STATION_KM && isReached(stop))
    .sort((one, other) => awayKm(one) - awayKm(other));
  const seenArriving = standstill?.isStartSeen ? istInstant(standstill.sinceMs) : null;

  // Forecasts are dropped, so that the delay measured now is carried to every stop ahead.
  return known.map((reported): LiveStop => {
    const stop = { ...reported, expArr: null, expDep: null, delayMin: null };
    if (stop.progress === 'skipped') return stop;
    if (reported === here) {
      const actArr = stop.actArr ?? (stop.schArr && seenArriving);
      return { ...stop, progress: 'here', actArr, actDep: null };
    }
    return stop.distanceKm <= km && reported !== served.at(-1)
      ? { ...stop, progress: 'passed' }
      : { ...stop, progress: 'ahead', actArr: null, actDep: null };
  });
}

/** How late the train came in, or how late it is to leave once that is more. */
function standingDelayMin(startDate: string, stop: LiveStop, { atMs, standstill }: RideReading) {
  const dueOutMs = scheduledDepartureMs(startDate, stop);
  const dueInMs = scheduledArrivalMs(startDate, stop);
  const overstayMin = dueOutMs === null ? 0 : Math.max(0, clockMinutesBetween(dueOutMs, atMs));
  const arrivedMs = stop.actArr ? Date.parse(stop.actArr) : (standstill?.sinceMs ?? atMs);
  if (dueInMs === null) return overstayMin;
  // A train first seen in the middle of its timetabled halt may well have come in on time.
  const mayBeOnTime = !stop.actArr && arrivedMs >= dueInMs && arrivedMs <= (dueOutMs ?? 0);
  const arrivalDelayMin = mayBeOnTime ? 0 : clockMinutesBetween(dueInMs, arrivedMs);
  return overstayMin > 0 ? Math.max(arrivalDelayMin, overstayMin) : arrivalDelayMin;
}

/** Null when it is so early that the run must be another day's. */
function movingDelayMin(route: Schedule, startDate: string, { km, atMs }: RideReading) {
  const dueMs = dueAtKmMs(route, startDate, km);
  return atMs < dueMs - MOST_EARLY_MS ? null : minutesBetween(dueMs, atMs);
}

/** An early train reaches its next halt early, and waits there for its time. */
function arrivingEarly(stop: LiveStop, startDate: string, delayMin: number): LiveStop {
  const dueMs = scheduledArrivalMs(startDate, stop);
  return dueMs === null ? stop : { ...stop, expArr: istInstant(dueMs + delayMin * MINUTE_MS) };
}

/**
 * A run's status from the phone's place on its route. What was `known` before, however long ago,
 * adds its platforms, past times and disruptions.
 */
export function statusOnBoard(route: Schedule, known: RunStatus, reading: RideReading): RunStatus {
  const { startDate } = known;
  const stops = stopsAround(reading, known.stops);
  const here = stops.find(({ progress }) => progress === 'here');
  const next = stops.find(({ progress }) => progress === 'ahead');
  const lastPlace = legAtKm(route.path, reading.km)?.from;
  const isWaiting = here && !stops.some(({ progress }) => progress === 'passed');
  const delayMin = here
    ? standingDelayMin(startDate, here, reading)
    : movingDelayMin(route, startDate, reading);

  return {
    ...known,
    source: 'phone',
    asOfMs: reading.atMs,
    updatedAt: istInstant(reading.atMs),
    runState: isWaiting ? 'notStarted' : here && !next ? 'arrived' : 'running',
    isTracked: true,
    isHeld: false,
    currentStationCode: here?.stationCode ?? lastPlace?.code ?? null,
    currentStationName: here?.stationName ?? lastPlace?.name ?? null,
    nextStationCode: next?.stationCode ?? null,
    lat: reading.lat,
    lng: reading.lng,
    positionKm: reading.km,
    delayMin,
    speedKmh: reading.speed?.kmh ?? null,
    platform: (here ?? next)?.platform ?? null,
    stops: stops.map((stop) =>
      stop === next && !here && delayMin !== null && delayMin < 0
        ? arrivingEarly(stop, startDate, delayMin)
        : stop,
    ),
  };
}

/** At the boarding station before the train, the phone says nothing of where that is. */
export function isWaitingToBoard(known: RunStatus, ends: Ends, { km, atMs }: RideReading) {
  const from = ends.fromCode ? journeyStops(known.stops, ends, known)?.from : undefined;
  if (from?.progress !== 'ahead' || Math.abs(km - from.distanceKm) > AT_STATION_KM) return false;
  return atMs < (bestArrival(known, from)?.atMs ?? 0) - EARLY_TO_BOARD_MS;
}
