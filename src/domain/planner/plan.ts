import type { Position } from '../geo';
import type { BetweenSearch } from '../records/between';
import type { Run } from '../run/run';
import { istMoment, MINUTE_MS } from '../time';
import { dayNumber } from '../timetable/calendar';
import { endsOf } from '../timetable/ends';
import type { Timetable } from '../timetable/file';
import {
  laterDateAsSoon,
  nearbyThatWork,
  nextDateThatWorks,
  type NearbyStation,
} from './alternatives';
import { ridesOf } from './changePoints';
import type { ChangeTimes } from './changeTimes';
import { durationOf, meritsOf, worthWeighing } from './choose';
import { crossingBetween, type Crossing } from './crossings';
import { timedJourney, type PlannedJourney } from './journey';
import { networkOf, withoutRuns } from './network';
import { isSameOption, optionsBetween, soonestAsAsked } from './options';
import type { Steps } from './steps';

export interface JourneyQuestion extends BetweenSearch {
  change: ChangeTimes;
  /** Journeys that leave before this are not offered. */
  notBeforeMs?: number;
  /** No journey uses these runs, or falls back on one. */
  cancelled?: readonly Run[];
  /** Lets it offer stations near one that the timetable lacks. */
  positionOf?: (code: string) => Position | null;
}

export interface Plan {
  /** The best few with changes, by arrival, and then the soonest between the exact stations. */
  journeys: PlannedJourney[];
  /** When the day has no way at all, or leaving on this later day gets there as soon. */
  nextDate: string | null;
  /** When the day has no way at all. */
  nearby: NearbyStation[];
  /** The two stations are so close that the road may well be better than any train. */
  byRoad: Crossing | null;
}

export function* planJourneys(timetable: Timetable, question: JourneyQuestion): Steps<Plan> {
  const { from, to, date, change, notBeforeMs = 0, cancelled = [] } = question;
  const plan: Plan = { journeys: [], nextDate: null, nearby: [], byRoad: null };
  if (from === to) return plan;

  const network = yield* withoutRuns(yield* networkOf(timetable), cancelled);
  const context = { network, day: dayNumber(date), change };
  const fromMin = Math.max(0, Math.floor((notBeforeMs - istMoment(date)) / MINUTE_MS));
  const ends = endsOf(timetable, from, to);
  plan.byRoad = ends && crossingBetween(network.crossings, ends.from[0], ends.to[0]);
  const options = ends ? yield* optionsBetween(context, ends, fromMin) : [];
  if (!ends || options.length === 0) {
    plan.nextDate = ends && (yield* nextDateThatWorks(context, ends));
    plan.nearby = yield* nearbyThatWork(context, question, fromMin);
    return plan;
  }

  const direct = options.filter(({ outline }) => !outline);
  const best = [...new Set([...direct, ...worthWeighing(options)])].sort(
    (a, b) => a.arrivesMin - b.arrivesMin || a.changes - b.changes,
  );
  const asAsked = yield* soonestAsAsked(context, ends, fromMin, options);
  const extra = asAsked && !best.some((other) => isSameOption(other, asAsked)) ? [asAsked] : [];

  for (const option of [...best, ...extra]) {
    if (!option.outline) continue;
    const rides = yield* ridesOf(context, option.outline);
    const startsWithFeeder = ends.from.includes(network.haltStations[rides[0]!.toHalt]!);
    const isSlowerThanRoad = durationOf(option) > (plan.byRoad?.allowedMin ?? Infinity);
    const isRoundabout = extra.includes(option) || startsWithFeeder || isSlowerThanRoad;
    const merits = isRoundabout ? [] : meritsOf(option, best);
    plan.journeys.push({ ...timedJourney(context, rides, ends.to), merits, isRoundabout });
    yield;
    if (option === best[0]) plan.nextDate = yield* laterDateAsSoon(context, ends, rides);
  }
  return plan;
}
