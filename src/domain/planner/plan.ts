import type { Position } from '../geo';
import type { BetweenSearch } from '../records/between';
import { DAY_MIN, istMoment, MINUTE_MS } from '../time';
import { directRides } from '../timetable/between';
import { dateOfDay, dayNumber } from '../timetable/calendar';
import { endsOf, type End, type Ends } from '../timetable/ends';
import type { Timetable } from '../timetable/file';
import { dayOffsetOf } from '../timetable/ride';
import { nearbyThatWork, nextDateThatWorks, type NearbyStation } from './alternatives';
import { ridesOf } from './changePoints';
import type { ChangeTimes } from './changeTimes';
import { durationOf, meritsOf, soonestOf, WORTH_A_CHANGE_MIN, worthWeighing } from './choose';
import { crossingBetween, type Crossing } from './crossings';
import { departsMin, firstTrains, type Context, type Stretch } from './departures';
import { plannedJourney, type PlannedJourney } from './journey';
import { networkOf } from './network';
import { searchJourneys, type Outline, type Timing } from './search';
import type { Steps } from './steps';

export interface JourneyQuestion extends BetweenSearch {
  change: ChangeTimes;
  /** Journeys that leave before this are not offered. */
  notBeforeMs?: number;
  /** Lets it offer stations near one that the timetable lacks. */
  positionOf?: (code: string) => Position | null;
}

export interface Plan {
  /** The few with changes that are worth weighing beside the day's direct trains, by arrival. */
  journeys: PlannedJourney[];
  /** When the day has no way at all, or leaving on this later day gets there as soon. */
  nextDate: string | null;
  /** When the day has no way at all. */
  nearby: NearbyStation[];
  /** The two stations are so close that the road may well be better than any train. */
  byRoad: Crossing | null;
}

/** A direct train has no outline: it is weighed here, but listed elsewhere. */
interface Option extends Timing {
  fromStation: number;
  toStation: number;
  outline?: Outline;
}

/** The direct trains, and the journeys that arrive before `deadlineMin` and beat them in some way. */
function* optionsBetween(
  context: Context,
  ends: Ends,
  fromMin: number,
  deadlineMin = Infinity,
): Steps<Option[]> {
  const { timetable, haltStations } = context.network;
  const direct = directRides(timetable, ends, context.day)
    .map(({ from, to, startDay }) => ({
      departsMin: (startDay - context.day) * DAY_MIN + from.departureMin,
      arrivesMin: (startDay - context.day) * DAY_MIN + to.arrivalMin,
      changes: 0,
      fromStation: from.station,
      toStation: to.station,
    }))
    .filter((option) => option.departsMin >= fromMin);
  const soonestMin = Math.min(...direct.map(({ arrivesMin }) => arrivesMin));
  const shortestMin = Math.min(...direct.map(durationOf));
  yield;

  const outlines = yield* searchJourneys(context, {
    firstTrains: firstTrains(context, ends.from, fromMin),
    destination: ends.to,
    deadlineMin: (leavesMin) =>
      Math.min(deadlineMin, Math.max(soonestMin, leavesMin + shortestMin)),
  });
  const withChanges = outlines.map((outline) => ({
    ...outline,
    fromStation: haltStations[outline.boarding.halt]!,
    toStation: haltStations[outline.alighting.halt]!,
    outline,
  }));
  return [...direct, ...withChanges];
}

const isSameOption = (a: Option, b: Option) =>
  (['departsMin', 'arrivesMin', 'changes', 'fromStation', 'toStation'] as const).every(
    (field) => a[field] === b[field],
  );

/** The best from city to city, and the soonest between the very stations that were asked for. */
function* chosenOptions(context: Context, ends: Ends, fromMin: number): Steps<Option[]> {
  const options = yield* optionsBetween(context, ends, fromMin);
  const chosen = [
    ...new Set([...options.filter(({ outline }) => !outline), ...worthWeighing(options)]),
  ];

  const asked: Ends = { from: [ends.from[0]], to: [ends.to[0]] };
  const isAsAsked = ({ fromStation, toStation }: Option) =>
    fromStation === asked.from[0] && toStation === asked.to[0];
  const earliestOf = (some: Option[]) => Math.min(...some.map(({ arrivesMin }) => arrivesMin));
  const knownMin = earliestOf(options.filter(isAsAsked));
  const soonest = soonestOf(options);
  if (!soonest || (isAsAsked(soonest) && knownMin === earliestOf(options))) return chosen;

  const deadlineMin = knownMin + WORTH_A_CHANGE_MIN + 1;
  const asAsked = soonestOf(yield* optionsBetween(context, asked, fromMin, deadlineMin));
  return !asAsked || chosen.some((other) => isSameOption(other, asAsked))
    ? chosen
    : [...chosen, asAsked];
}

/** The day on which a later train of the journey could be boarded at the origin itself, or 0. */
function daysSpared({ network }: Context, rides: readonly Stretch[], origin: End) {
  let days = 0;
  for (const { toHalt, runDay } of rides.slice(1)) {
    for (let halt = network.firstHalts[network.haltTrips[toHalt]!]!; halt < toHalt; halt++) {
      if (!origin.includes(network.haltStations[halt]!)) continue;
      days = Math.max(days, dayOffsetOf(departsMin(network, { halt, runDay })));
    }
  }
  return days;
}

export function* planJourneys(timetable: Timetable, question: JourneyQuestion): Steps<Plan> {
  const { from, to, date, change, notBeforeMs = 0 } = question;
  const plan: Plan = { journeys: [], nextDate: null, nearby: [], byRoad: null };
  if (from === to) return plan;

  const context = { network: yield* networkOf(timetable), day: dayNumber(date), change };
  const fromMin = Math.max(0, Math.floor((notBeforeMs - istMoment(date)) / MINUTE_MS));
  const ends = endsOf(timetable, from, to);
  plan.byRoad = ends && crossingBetween(context.network.crossings, ends.from[0], ends.to[0]);
  const shown = ends ? yield* chosenOptions(context, ends, fromMin) : [];
  if (!ends || shown.length === 0) {
    plan.nextDate = ends && (yield* nextDateThatWorks(context, ends));
    plan.nearby = yield* nearbyThatWork(context, question, fromMin);
    return plan;
  }

  shown.sort((a, b) => a.arrivesMin - b.arrivesMin || a.changes - b.changes);
  for (const option of shown) {
    if (!option.outline) continue;
    const rides = yield* ridesOf(context, option.outline);
    plan.journeys.push(plannedJourney(context, rides, ends.to, meritsOf(option, shown)));
    const days = option === shown[0] ? daysSpared(context, rides, ends.from) : 0;
    if (days > 0) plan.nextDate = dateOfDay(context.day + days);
    yield;
  }
  return plan;
}
