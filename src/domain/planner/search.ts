import { DAY_MIN } from '../time';
import type { End } from '../timetable/ends';
import { stationCount } from '../timetable/stations';
import {
  arrivesMin,
  departsMin,
  endOfTrip,
  haltsLeaving,
  marginMin,
  nextRunDay,
  type Call,
  type Context,
} from './departures';
import { lastLegsTo, NEVER } from './lastLegs';
import type { Network } from './network';
import type { Steps } from './steps';

export interface Timing {
  departsMin: number;
  arrivesMin: number;
  changes: number;
}

/** A journey by its first and last trains. Where it changes is settled only if it is shown. */
export interface Outline extends Timing {
  boarding: Call;
  alighting: Call;
}

export interface Search {
  firstTrains: readonly Call[];
  destination: End;
  /** Journeys that arrive at this minute or later are of no use. */
  deadlineMin?: (departsMin: number) => number;
  /** For asking only whether there is a way. */
  stopsAtFirst?: boolean;
}

/** Long enough to wait for a weekly train at both changes. */
export const HORIZON_MIN = 21 * DAY_MIN;
const NOT_RIDDEN = 127;

/**
 * Keeps the earliest minute at which a traveller is ready to leave each station. The function that
 * it returns takes an arrival, and tells `onEarlier` of each station that this improves, across the
 * city too. Arrivals are kept apart, since one crossing may not follow another.
 */
function readyTimes(
  { timetable, crossings }: Network,
  onEarlier: (station: number, readyMin: number, formerMin: number) => void,
) {
  const arrivedMins = new Float64Array(stationCount(timetable)).fill(NEVER);
  const readyMins = arrivedMins.slice();

  function beReady(station: number, readyMin: number) {
    const formerMin = readyMins[station]!;
    if (readyMin >= formerMin) return;
    readyMins[station] = readyMin;
    onEarlier(station, readyMin, formerMin);
  }

  return (station: number, readyMin: number) => {
    if (readyMin >= arrivedMins[station]!) return;
    arrivedMins[station] = readyMin;
    beReady(station, readyMin);
    const ways = crossings[station];
    if (ways) for (const way of ways) beReady(way.station, readyMin + way.allowedMin);
  };
}

/**
 * Every journey with one or two changes that no other beats on departure, arrival and changes.
 *
 * It works in rounds, a train a round, and takes the first trains from the latest to the earliest.
 * What a later start has reached stays marked, so each earlier one explores only what it gains.
 */
export function* searchJourneys(context: Context, search: Search): Steps<Outline[]> {
  const { network, change } = context;
  const { haltStations, arrivalMins } = network;
  const { byStation: lastLegs, leastMins } = lastLegsTo(context, search.destination);
  const widestMarginMin = Math.max(change.localMin, change.longDistanceMin) / 2;
  /** The earliest run on which a second train has been ridden to each halt. */
  const riddenRunDays = new Int8Array(haltStations.length).fill(NOT_RIDDEN);

  type Best = { changes: number; arrivesMin: number; alighting: Call | null };
  const oneChange: Best = { changes: 1, arrivesMin: HORIZON_MIN, alighting: null };
  const twoChanges: Best = { changes: 2, arrivesMin: HORIZON_MIN, alighting: null };

  function rideLastTrain(best: Best, station: number, readyMin: number) {
    const legs = lastLegs[station];
    if (!legs || readyMin + leastMins[station]! >= best.arrivesMin) return;
    for (const leg of legs) {
      const [fromMin, untilMin] = [readyMin + leg.marginMin, best.arrivesMin - leg.rideMin];
      const runDay = fromMin < untilMin ? nextRunDay(context, leg.halt, fromMin, untilMin) : null;
      if (runDay === null) continue;
      best.alighting = { halt: leg.toHalt, runDay };
      best.arrivesMin = arrivesMin(network, best.alighting);
    }
  }

  const leaveSecondTrain = readyTimes(network, (station, readyMin) =>
    rideLastTrain(twoChanges, station, readyMin),
  );

  /** Only trains that the former time was too late for are new. */
  function rideSecondTrains(station: number, readyMin: number, formerMin: number) {
    const untilMin = Math.min(formerMin + widestMarginMin, twoChanges.arrivesMin);
    for (const boarded of haltsLeaving(network, station, readyMin, untilMin)) {
      const margin = marginMin(context, boarded);
      const runDay = nextRunDay(context, boarded, readyMin + margin, untilMin);
      if (runDay === null) continue;
      const offsetMin = runDay * DAY_MIN + margin;
      const end = endOfTrip(network, boarded);
      for (let halt = boarded + 1; halt < end && runDay < riddenRunDays[halt]!; halt++) {
        riddenRunDays[halt] = runDay;
        const reached = haltStations[halt]!;
        const atMin = offsetMin + arrivalMins[halt]!;
        if (atMin + leastMins[reached]! < twoChanges.arrivesMin) leaveSecondTrain(reached, atMin);
      }
    }
  }

  const gains: [station: number, readyMin: number, formerMin: number][] = [];
  const leaveFirstTrain = readyTimes(network, (station, readyMin, formerMin) => {
    rideLastTrain(oneChange, station, readyMin);
    gains.push([station, readyMin, formerMin]);
  });

  function rideFirstTrain({ halt: boarded, runDay }: Call) {
    const offsetMin = runDay * DAY_MIN + marginMin(context, boarded);
    for (let halt = boarded + 1, end = endOfTrip(network, boarded); halt < end; halt++) {
      leaveFirstTrain(haltStations[halt]!, offsetMin + arrivalMins[halt]!);
    }
  }

  const outlines: Outline[] = [];
  const starts = search.firstTrains
    .map((boarding) => ({ boarding, departsMin: departsMin(network, boarding) }))
    .sort((a, b) => b.departsMin - a.departsMin);
  yield;

  for (const start of starts) {
    const deadlineMin = search.deadlineMin?.(start.departsMin) ?? NEVER;
    oneChange.arrivesMin = Math.min(oneChange.arrivesMin, deadlineMin);
    rideFirstTrain(start.boarding);
    twoChanges.arrivesMin = Math.min(twoChanges.arrivesMin, oneChange.arrivesMin);
    for (const gain of gains.splice(0)) {
      rideSecondTrains(...gain);
      yield;
    }
    for (const best of [oneChange, twoChanges]) {
      if (best.alighting) outlines.push({ ...start, ...best, alighting: best.alighting });
      best.alighting = null;
    }
    if (search.stopsAtFirst && outlines.length > 0) break;
  }
  return outlines;
}
