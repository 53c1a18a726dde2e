import type { LiveStatus, LiveStop } from '../records/live';
import type { PathPoint, Schedule } from '../records/schedule';
import { istMoment, minutesBetween } from '../time';
import { scheduledArrivalMs, scheduledDepartureMs } from './stopTimes';

/** A path's stretches from each halt to the next, both included. */
export function legsOf(path: readonly PathPoint[]) {
  const haltIndexes = path.flatMap(({ isHalt }, index) => (isHalt ? index : []));
  return haltIndexes.slice(1).map((end, index) => path.slice(haltIndexes[index], end + 1));
}

/** Finds the leg between two stops, if the path has them as neighbours. */
export function legFinder(path: readonly PathPoint[]) {
  const legs = new Map(legsOf(path).map((leg) => [`${leg[0]?.code} ${leg.at(-1)?.code}`, leg]));
  return (from: LiveStop, to?: LiveStop) => legs.get(`${from.stationCode} ${to?.stationCode}`);
}

export const haltOnPath = (stop: LiveStop): PathPoint => ({
  code: stop.stationCode,
  name: stop.stationName,
  km: stop.distanceKm,
  lat: null,
  lng: null,
  isHalt: true,
  elapsedMin: null,
});

/** The route that a run really takes: without the halts that it misses, and along any diversion. */
export function routeAsRun(schedule: Schedule, live: LiveStatus): Schedule {
  const stops = live.stops.filter(({ progress }) => progress !== 'skipped');
  const isChanged = live.isDiverted || stops.length < live.stops.length;
  if (!isChanged || stops.length < 2) return schedule;

  const { startDate, diversion = [] } = live;
  const startMs = istMoment(startDate, schedule.train.departs);
  const places = new Map([...schedule.path, ...diversion].map((place) => [place.code, place]));
  const findLeg = legFinder(schedule.path);

  function halt(stop: LiveStop): PathPoint {
    const { lat = null, lng = null } = places.get(stop.stationCode) ?? {};
    const dueMs = scheduledArrivalMs(startDate, stop) ?? scheduledDepartureMs(startDate, stop);
    return { ...haltOnPath(stop), lat, lng, elapsedMin: dueMs && minutesBetween(startMs, dueMs) };
  }

  function passed(from: LiveStop, to?: LiveStop) {
    const diverted = diversion.filter(
      ({ isHalt, km }) => !isHalt && km > from.distanceKm && km < (to?.distanceKm ?? 0),
    );
    const [start, ...usual] = findLeg(from, to) ?? [];
    if (diverted.length > 0 || !start) return diverted;
    // A diversion of another length moves every distance after it.
    const shiftKm = from.distanceKm - start.km;
    return usual.slice(0, -1).map((place) => ({ ...place, km: place.km + shiftKm }));
  }

  const path = stops.flatMap((stop, index) => [halt(stop), ...passed(stop, stops[index + 1])]);
  return { ...schedule, stops, path };
}
