import { haversineKm, type Position } from '../geo';
import { DAY_MIN } from '../time';
import { dateOfDay } from '../timetable/calendar';
import { endsOf, type End, type Ends } from '../timetable/ends';
import type { Timetable } from '../timetable/file';
import { dayOffsetOf } from '../timetable/ride';
import { stationAt, stationCount, stationIndex } from '../timetable/stations';
import {
  departsMin,
  directTrains,
  endsMin,
  firstTrains,
  type Context,
  type Stretch,
} from './departures';
import { optionsBetween } from './options';
import { searchJourneys } from './search';
import type { Steps } from './steps';

export interface NearbyStation {
  /** The end of the search that it can stand in for. */
  end: 'from' | 'to';
  code: string;
  name: string;
  /** In a straight line from the station that was asked for. */
  distanceKm: number;
}

const DAYS_AHEAD = 28;
/** With less waiting than this, a later day so seldom catches up that it is not searched. */
const LONG_WAIT_MIN = 18 * 60;
const NEARBY = { maxKm: 60, tried: 5, offered: 2 };
const STATIONS_PER_STEP = 100;

/** `failed` has the first trains' halts that are known to lead nowhere, and gains those tried. */
function* hasWay(
  context: Context,
  ends: Ends,
  fromMin: number,
  failed = new Set<number>(),
): Steps<boolean> {
  if (directTrains(context, ends, fromMin).length > 0) return true;
  yield;

  const untried = firstTrains(context, ends.from, fromMin).filter(({ halt }) => !failed.has(halt));
  if (untried.length === 0) return false;
  for (const { halt } of untried) failed.add(halt);
  const search = { firstTrains: untried, destination: ends.to, stopsAtFirst: true };
  return (yield* searchJourneys(context, search)).length > 0;
}

export function* nextDateThatWorks(context: Context, ends: Ends): Steps<string | null> {
  // A search waits out every weekday, so a first train that fails once would fail again.
  const failed = new Set<number>();
  for (let day = context.day + 1; day <= context.day + DAYS_AHEAD; day++) {
    if (yield* hasWay({ ...context, day }, ends, 0, failed)) return dateOfDay(day);
  }
  return null;
}

/** The day on which a later train of the journey could be boarded at the origin itself, or 0. */
function dayOfCallAtOrigin({ network }: Context, rides: readonly Stretch[], origin: End) {
  let days = 0;
  for (const { toHalt, runDay } of rides.slice(1)) {
    for (let halt = network.firstHalts[network.haltTrips[toHalt]!]!; halt < toHalt; halt++) {
      if (!origin.includes(network.haltStations[halt]!)) continue;
      days = Math.max(days, dayOffsetOf(departsMin(network, { halt, runDay })));
    }
  }
  return days;
}

/** The last day on which one could set out and still arrive as soon as by these rides. */
export function* laterDateAsSoon(
  context: Context,
  ends: Ends,
  rides: readonly Stretch[],
): Steps<string | null> {
  const { network, day } = context;
  const arrivalMin = endsMin(network, rides.at(-1)!);
  const ridingMin = rides.reduce(
    (sum, ride) => sum + endsMin(network, ride) - departsMin(network, ride),
    0,
  );
  const waitsLong = arrivalMin - departsMin(network, rides[0]!) - ridingMin >= LONG_WAIT_MIN;
  const sureDays = dayOfCallAtOrigin(context, rides, ends.from);

  for (let days = waitsLong ? dayOffsetOf(arrivalMin) : 0; days > sureDays; days--) {
    const byMin = arrivalMin - days * DAY_MIN;
    const options = yield* optionsBetween({ ...context, day: day + days }, ends, 0, byMin + 1);
    if (options.some(({ arrivesMin }) => arrivesMin <= byMin)) return dateOfDay(day + days);
  }
  return sureDays > 0 ? dateOfDay(day + sureDays) : null;
}

/** Nearest first, and each busier than all before it: a further, quieter halt is no help. */
function* stationsAround(timetable: Timetable, code: string, centre: Position) {
  const around = [];
  let nearestKm = NEARBY.maxKm;
  for (let station = 0; station < stationCount(timetable); station++) {
    const { position, ...names } = stationAt(timetable, station);
    if (names.code === code) break;
    const km = position ? haversineKm(centre, position) : Infinity;
    if (km < nearestKm) {
      nearestKm = km;
      around.unshift({ ...names, distanceKm: Math.ceil(km) });
    }
    if (station % STATIONS_PER_STEP === 0) yield;
  }
  return around;
}

interface Places {
  from: string;
  to: string;
  /** For a station that the timetable lacks, or has no position for. */
  positionOf?: (code: string) => Position | null;
}

/** Stations near either end from which, or to which, the day does work. */
export function* nearbyThatWork(
  context: Context,
  places: Places,
  fromMin: number,
): Steps<NearbyStation[]> {
  const { timetable } = context.network;
  const nearby: NearbyStation[] = [];
  for (const end of ['from', 'to'] as const) {
    const station = stationIndex(timetable, places[end]);
    const centre =
      places.positionOf?.(places[end]) ??
      (station === null ? null : stationAt(timetable, station).position);
    if (!centre) continue;

    const around = yield* stationsAround(timetable, places[end], centre);
    let offered = 0;
    for (const candidate of around.slice(-NEARBY.tried)) {
      const { from, to }: Places = { ...places, [end]: candidate.code };
      const ends = from === to ? null : endsOf(timetable, from, to);
      if (!ends || !(yield* hasWay(context, ends, fromMin))) continue;
      nearby.push({ end, ...candidate });
      if (++offered === NEARBY.offered) break;
    }
  }
  return nearby;
}
