import { DAY_MIN, istMoment, MINUTE_MS } from '../time';
import { dateOfDay } from '../timetable/calendar';
import type { End } from '../timetable/ends';
import { timetabledTrain, type TimetabledTrain } from '../timetable/ride';
import { haltsOf, tripAt } from '../timetable/trips';
import type { Merit } from './choose';
import { crossingBetween, type Crossing } from './crossings';
import {
  departsMin,
  endsMin,
  haltsAtEnd,
  haltsLeaving,
  nextRunDay,
  type Context,
  type Stretch,
} from './departures';

export interface Leg {
  /** The traveller's part of the run. */
  train: TimetabledTrain;
  departsMs: number;
  arrivesMs: number;
}

export interface Change {
  /** From arrival to departure, any crossing included. */
  waitMin: number;
  isAtNight: boolean;
  /** The next leg leaves from another station. */
  crossing: Crossing | null;
  /** The next train to where the missed one was to be left, within a week. */
  ifMissed: Leg | null;
}

export interface PlannedJourney {
  legs: Leg[];
  /** One fewer than the legs. */
  changes: Change[];
  departsMs: number;
  arrivesMs: number;
  durationMin: number;
  merits: Merit[];
  /** Going by road within the city, to the end or to another of its stations, does better. */
  isRoundabout: boolean;
}

const NIGHT = { fromMin: 23 * 60, lengthMin: 6 * 60 };
const WEEK_MIN = 7 * DAY_MIN;

function touchesNight(fromMin: number, toMin: number) {
  const sinceNightfallMin = (fromMin + DAY_MIN - NIGHT.fromMin) % DAY_MIN;
  return sinceNightfallMin < NIGHT.lengthMin || sinceNightfallMin + toMin - fromMin > DAY_MIN;
}

function legOf(context: Context, ride: Stretch): Leg {
  const { timetable, haltTrips, firstHalts } = context.network;
  const trip = tripAt(timetable, haltTrips[ride.halt]!);
  const halts = haltsOf(timetable, trip);
  const haltAt = (halt: number) => halts[halt - firstHalts[trip.index]!]!;
  const midnightMs = istMoment(dateOfDay(context.day));
  return {
    train: timetabledTrain(timetable, {
      trip,
      from: haltAt(ride.halt),
      to: haltAt(ride.toHalt),
      startDay: context.day + ride.runDay,
    }),
    departsMs: midnightMs + departsMin(context.network, ride) * MINUTE_MS,
    arrivesMs: midnightMs + endsMin(context.network, ride) * MINUTE_MS,
  };
}

function nextRideAfter(context: Context, missed: Stretch, destination: End): Stretch | null {
  const { network } = context;
  const { haltTrips, haltStations } = network;
  const arrivals = haltsAtEnd(network, destination, 'alight').sort((a, b) => a - b);
  const arrivingTrips = new Set(arrivals.map((halt) => haltTrips[halt]));
  const fromMin = departsMin(network, missed) + 1;
  let untilMin = fromMin + WEEK_MIN;
  let next: Stretch | null = null;

  for (const halt of haltsLeaving(network, haltStations[missed.halt]!, fromMin, untilMin)) {
    if (!arrivingTrips.has(haltTrips[halt])) continue;
    const runDay = nextRunDay(context, halt, fromMin, untilMin);
    if (runDay === null) continue;
    const toHalt = arrivals.find((arrival) => arrival > halt);
    if (toHalt === undefined || haltTrips[toHalt] !== haltTrips[halt]) continue;
    next = { halt, runDay, toHalt };
    untilMin = departsMin(network, next);
  }
  return next;
}

function changeBetween(context: Context, ride: Stretch, onward: Stretch, onwardEnd: End): Change {
  const { haltStations, crossings } = context.network;
  const [fromMin, toMin] = [endsMin(context.network, ride), departsMin(context.network, onward)];
  const fallback = nextRideAfter(context, onward, onwardEnd);
  return {
    waitMin: toMin - fromMin,
    isAtNight: touchesNight(fromMin, toMin),
    crossing: crossingBetween(crossings, haltStations[ride.toHalt]!, haltStations[onward.halt]!),
    ifMissed: fallback && legOf(context, fallback),
  };
}

export function timedJourney(context: Context, rides: readonly Stretch[], destination: End) {
  const legs = rides.map((ride) => legOf(context, ride));
  const changes = rides.slice(1).map((onward, index) => {
    const isLast = onward === rides.at(-1);
    const end: End = isLast ? destination : [context.network.haltStations[onward.toHalt]!];
    return changeBetween(context, rides[index]!, onward, end);
  });
  const [{ departsMs }, { arrivesMs }] = [legs[0]!, legs.at(-1)!];
  return {
    legs,
    changes,
    departsMs,
    arrivesMs,
    durationMin: (arrivesMs - departsMs) / MINUTE_MS,
  };
}
