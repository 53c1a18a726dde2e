import type { Run } from '../run/run';
import { DAY_MIN } from '../time';
import { dayNumber, type Calendar } from '../timetable/calendar';
import { perTimetable, type Timetable } from '../timetable/file';
import { stationCount } from '../timetable/stations';
import { haltsOf, isLocalType, tripAt, tripCount, tripsOf } from '../timetable/trips';
import { crossingsOf, type Crossings } from './crossings';
import type { Steps } from './steps';

/** The timetable unpacked for searching. Halts are numbered through all trips, in order. */
interface Halts {
  /** A trip's halts are from `firstHalts[trip]` up to `firstHalts[trip + 1]`. */
  firstHalts: Uint32Array;
  calendars: Calendar[];
  isLocal: Uint8Array;
  haltTrips: Uint32Array;
  haltStations: Uint16Array;
  arrivalMins: Uint16Array;
  departureMins: Uint16Array;
}

export interface Network extends Halts {
  timetable: Timetable;
  /** The halts that leave each station, by time of day, from `firstDepartures[station]`. */
  departures: Uint32Array;
  firstDepartures: Uint32Array;
  crossings: Crossings;
}

const TRIPS_PER_STEP = 32;
const HALTS_PER_STEP = 4096;

function* unpackHalts(timetable: Timetable): Steps<Halts> {
  const [trips, { haltCount }] = [tripCount(timetable), timetable];
  const all: Halts = {
    firstHalts: new Uint32Array(trips + 1),
    calendars: [],
    isLocal: new Uint8Array(trips),
    haltTrips: new Uint32Array(haltCount),
    haltStations: new Uint16Array(haltCount),
    arrivalMins: new Uint16Array(haltCount),
    departureMins: new Uint16Array(haltCount),
  };

  function unpack(index: number) {
    const { firstHalts, haltStations, arrivalMins, departureMins } = all;
    const trip = tripAt(timetable, index);
    let halt = firstHalts[index]!;
    for (const { station, arrivalMin, departureMin } of haltsOf(timetable, trip)) {
      haltStations[halt] = station;
      arrivalMins[halt] = arrivalMin;
      departureMins[halt++] = departureMin;
    }
    firstHalts[index + 1] = halt;
    all.haltTrips.fill(index, firstHalts[index], halt);
    all.calendars.push(trip.calendar);
    all.isLocal[index] = Number(isLocalType(trip.type));
  }

  for (let index = 0; index < trips; index++) {
    unpack(index);
    if (index % TRIPS_PER_STEP === 0) yield;
  }
  return all;
}

function* inBatches(count: number, work: (from: number, to: number) => void): Steps<void> {
  for (let from = 0; from < count; from += HALTS_PER_STEP) {
    work(from, Math.min(count, from + HALTS_PER_STEP));
    yield;
  }
}

/** A stable counting sort of all halts by `keys[halt] % keyCount`, from `order` if there is one. */
function* sortHalts(keys: Uint16Array, keyCount: number, order?: Uint32Array) {
  const starts = new Uint32Array(keyCount + 1);
  yield* inBatches(keys.length, (from, to) => {
    for (let halt = from; halt < to; halt++) starts[(keys[halt]! % keyCount) + 1]!++;
  });
  for (let key = 0; key < keyCount; key++) starts[key + 1]! += starts[key]!;

  const sorted = new Uint32Array(keys.length);
  const next = starts.slice();
  yield* inBatches(keys.length, (from, to) => {
    for (let place = from; place < to; place++) {
      const halt = order ? order[place]! : place;
      sorted[next[keys[halt]! % keyCount]!++] = halt;
    }
  });
  return { sorted, starts };
}

function* buildNetwork(timetable: Timetable): Steps<Network> {
  const halts = yield* unpackHalts(timetable);
  const byClock = yield* sortHalts(halts.departureMins, DAY_MIN);
  const byStation = yield* sortHalts(halts.haltStations, stationCount(timetable), byClock.sorted);
  return {
    ...halts,
    timetable,
    departures: byStation.sorted,
    firstDepartures: byStation.starts,
    crossings: yield* crossingsOf(timetable),
  };
}

const builds = perTimetable<{ steps: Steps<Network>; network?: Network }>((timetable) => ({
  steps: buildNetwork(timetable),
}));

/** Built once. A search that is dropped half way leaves its share of the work to the next. */
export function* networkOf(timetable: Timetable): Steps<Network> {
  const build = builds(timetable);
  while (!build.network) {
    const step = build.steps.next();
    if (step.done) build.network = step.value;
    else yield;
  }
  return build.network;
}

export function* withoutRuns(network: Network, runs: readonly Run[]): Steps<Network> {
  const calendars = network.calendars.slice();
  for (const { trainNumber, startDate } of runs) {
    const day = dayNumber(startDate);
    for (const { index } of tripsOf(network.timetable, trainNumber)) {
      const calendar = calendars[index]!;
      calendars[index] = {
        ...calendar,
        addedDays: calendar.addedDays.filter((added) => added !== day),
        removedDays: [...calendar.removedDays, day],
      };
    }
    yield;
  }
  return { ...network, calendars };
}
