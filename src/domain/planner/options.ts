import { DAY_MIN } from '../time';
import type { Ends } from '../timetable/ends';
import { durationOf, soonestOf, WORTH_A_CHANGE_MIN } from './choose';
import { directTrains, firstTrains, type Context } from './departures';
import { searchJourneys, type Outline, type Timing } from './search';
import type { Steps } from './steps';

/** A way to go. A direct train has no outline: it is weighed here, but listed elsewhere. */
export interface Option extends Timing {
  fromStation: number;
  toStation: number;
  outline?: Outline;
}

const earliestOf = (options: readonly Option[]) =>
  Math.min(...options.map(({ arrivesMin }) => arrivesMin));

/** The direct trains, and the journeys that arrive before `deadlineMin` and beat them in some way. */
export function* optionsBetween(
  context: Context,
  ends: Ends,
  fromMin: number,
  deadlineMin = Infinity,
): Steps<Option[]> {
  const { haltStations } = context.network;
  const direct = directTrains(context, ends, fromMin).map(({ from, to, startDay }) => ({
    departsMin: (startDay - context.day) * DAY_MIN + from.departureMin,
    arrivesMin: (startDay - context.day) * DAY_MIN + to.arrivalMin,
    changes: 0,
    fromStation: from.station,
    toStation: to.station,
  }));
  const soonestMin = earliestOf(direct);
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

export const isSameOption = (a: Option, b: Option) =>
  (['departsMin', 'arrivesMin', 'changes', 'fromStation', 'toStation'] as const).every(
    (field) => a[field] === b[field],
  );

/** The soonest way between exactly the two stations asked for, given the options between their cities. */
export function* soonestAsAsked(
  context: Context,
  ends: Ends,
  fromMin: number,
  cityOptions: readonly Option[],
): Steps<Option | undefined> {
  const asked: Ends = { from: [ends.from[0]], to: [ends.to[0]] };
  const known = cityOptions.filter(
    ({ fromStation, toStation }) => fromStation === asked.from[0] && toStation === asked.to[0],
  );
  const soonest = soonestOf(cityOptions);
  if (!soonest || (known.includes(soonest) && earliestOf(known) === earliestOf(cityOptions))) {
    return soonest;
  }
  const deadlineMin = earliestOf(known) + WORTH_A_CHANGE_MIN + 1;
  return soonestOf(yield* optionsBetween(context, asked, fromMin, deadlineMin));
}
