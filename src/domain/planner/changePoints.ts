import { DAY_MIN } from '../time';
import {
  arrivesMin,
  departsMin,
  endOfTrip,
  haltsLeaving,
  marginMin,
  nextRunDay,
  type Call,
  type Context,
  type Stretch,
} from './departures';
import type { Outline } from './search';
import type { Steps } from './steps';

/** A way off the first train to a station, or from a station onto the last train. */
interface Access {
  station: number;
  halt: number;
  /** When the traveller is ready at the station, or has to be. */
  atMin: number;
  /** Minutes on the train, and what the change is reckoned to be worth in minutes. */
  cost: number;
}

const CROSSING_COST = 180;
/** A busy station has a waiting room, food, and other trains to fall back on. */
const smallnessCost = (station: number) => 15 * Math.log2(1 + station / 100);

/** `direction` is 1 from a train and -1 to one. */
function accessesAt(
  context: Context,
  halt: number,
  trainMin: number,
  rideMin: number,
  direction: number,
) {
  const own = context.network.haltStations[halt]!;
  const atMin = trainMin + direction * marginMin(context, halt);
  const accesses: Access[] = [{ station: own, halt, atMin, cost: rideMin + smallnessCost(own) }];
  for (const { station, allowedMin } of context.network.crossings[own] ?? []) {
    const cost = rideMin + smallnessCost(station) + CROSSING_COST + allowedMin;
    accesses.push({ station, halt, atMin: atMin + direction * allowedMin, cost });
  }
  return accesses;
}

function exitsFrom(context: Context, { boarding, ...outline }: Outline) {
  const exits: Access[] = [];
  for (let halt = boarding.halt + 1; halt < endOfTrip(context.network, boarding.halt); halt++) {
    const atMin = arrivesMin(context.network, { halt, runDay: boarding.runDay });
    exits.push(...accessesAt(context, halt, atMin, atMin - outline.departsMin, 1));
  }
  return exits;
}

function entriesTo(context: Context, { alighting, ...outline }: Outline) {
  const { firstHalts, haltTrips } = context.network;
  const entries: Access[] = [];
  for (let halt = firstHalts[haltTrips[alighting.halt]!]!; halt < alighting.halt; halt++) {
    const atMin = departsMin(context.network, { halt, runDay: alighting.runDay });
    entries.push(...accessesAt(context, halt, atMin, outline.arrivesMin - atMin, -1));
  }
  return entries;
}

/**
 * An outline's rides. Of all the ways from its first train to its last, it takes one that spends
 * least time riding, and so has most in hand, and changes at large stations without crossing a city.
 */
export function* ridesOf(context: Context, outline: Outline): Steps<Stretch[]> {
  const { network } = context;
  const { haltStations, arrivalMins } = network;
  const entries = entriesTo(context, outline);
  const latestMins = new Float64Array(network.crossings.length).fill(-1);
  for (const { station, atMin } of entries) {
    latestMins[station] = Math.max(latestMins[station]!, atMin);
  }
  const untilMin = Math.max(...entries.map(({ atMin }) => atMin)) + 1;
  let best = { cost: Infinity, rides: [] as Stretch[] };

  function weigh(exit: Access, middle: Stretch[], middleMin: number, entry: Access) {
    const cost = exit.cost + middleMin + entry.cost;
    if (cost >= best.cost) return;
    const { boarding, alighting } = outline;
    const last = { halt: entry.halt, runDay: alighting.runDay, toHalt: alighting.halt };
    best = { cost, rides: [{ ...boarding, toHalt: exit.halt }, ...middle, last] };
  }

  function changeOnce(exit: Access) {
    for (const entry of entries) {
      const isHere = entry.station === exit.station && haltStations[entry.halt] === exit.station;
      if (isHere && exit.atMin <= entry.atMin) weigh(exit, [], 0, entry);
    }
  }

  function rideMiddleTrain(exit: Access, call: Call) {
    const offsetMin = call.runDay * DAY_MIN + marginMin(context, call.halt);
    for (let toHalt = call.halt + 1, end = endOfTrip(network, call.halt); toHalt < end; toHalt++) {
      const station = haltStations[toHalt]!;
      const readyMin = offsetMin + arrivalMins[toHalt]!;
      if (readyMin > latestMins[station]!) continue;
      const rideMin = arrivalMins[toHalt]! - network.departureMins[call.halt]!;
      for (const entry of entries) {
        if (entry.station !== station || readyMin > entry.atMin) continue;
        weigh(exit, [{ ...call, toHalt }], rideMin, entry);
      }
    }
  }

  function changeTwice(exit: Access) {
    for (const halt of haltsLeaving(network, exit.station, exit.atMin, untilMin)) {
      const runDay = nextRunDay(context, halt, exit.atMin + marginMin(context, halt), untilMin);
      if (runDay !== null) rideMiddleTrain(exit, { halt, runDay });
    }
  }

  for (const exit of exitsFrom(context, outline)) {
    if (outline.changes === 1) changeOnce(exit);
    else changeTwice(exit);
    yield;
  }
  return best.rides;
}
