import { endsAtS, isWithin, type Journey } from './journey';
import type { Replay } from './replay';

const EARLY_S = 30 * 60;
const LAST_USEFUL_S = 60;
const LATE_S = 15;
const CLEAR_VIEW_S = 10 * 60;
/** With no sight of the train for most of the way, a ring in time is bound to be early. */
const BOUND_TO_BE_EARLY = ['blind-at-once', 'locked-reboot'];

type Result = [Journey, Replay];

interface Score {
  journeys: number;
  missed: number;
  late: number;
  early: number;
  overTwoRings: number;
  fixesAnHour: number;
}

/** Whether there was any moment with a location between the two times. */
const hadLocationBetween = ({ noLocation }: Journey, fromS: number, toS: number) =>
  [fromS, ...noLocation.map(([, endS]) => endS)].some(
    (atS) => atS >= fromS && atS < toS && !isWithin(noLocation, atS),
  );

/** A journey without `entersAt` and `arrivesAt` is judged only by its number of rings. */
export function faultsOf(journey: Journey, { rings, ups }: Replay) {
  const { entersAt, arrivesAt, noLocation, lockedReboots } = journey;
  const overTwoRings = rings.length > 2;
  if (entersAt == null || arrivesAt == null) {
    return { missed: false, late: false, early: false, overTwoRings };
  }
  const isEarly = (atS: number) => atS < entersAt - EARLY_S;
  const upAtS = ups.find(
    (atS) =>
      atS <= arrivesAt - LAST_USEFUL_S &&
      !(isEarly(atS) && hadLocationBetween(journey, atS, arrivesAt)),
  );
  const couldSee =
    lockedReboots.length === 0 &&
    noLocation.every(([from, to]) => to <= entersAt - CLEAR_VIEW_S || from > entersAt + LATE_S);
  return {
    missed: upAtS === undefined,
    late: upAtS !== undefined && couldSee && upAtS > entersAt + LATE_S,
    early: rings.some(isEarly),
    overTwoRings,
  };
}

/** Up to the last ring, after which a dismissed alarm costs little and must not dilute the rate. */
const hoursWatched = (journey: Journey, { rings }: Replay) =>
  (rings.at(-1) ?? endsAtS(journey)) / 3600;

function total(results: Result[]): Score {
  const sum = (amount: (...result: Result) => number | boolean) =>
    results.reduce((soFar, result) => soFar + Number(amount(...result)), 0);
  const count = (fault: keyof ReturnType<typeof faultsOf>) =>
    sum((...result) => faultsOf(...result)[fault]);
  return {
    journeys: results.length,
    missed: count('missed'),
    late: count('late'),
    early: count('early'),
    overTwoRings: count('overTwoRings'),
    fixesAnHour: Number((sum((_, { fixes }) => fixes) / sum(hoursWatched) || 0).toFixed(1)),
  };
}

export type Scores = Record<string, Score> & { all: Score };

export function scoreByKind(results: Result[]): Scores {
  const kinds = new Set(results.flatMap(([{ kind }]) => kind ?? []));
  const rows = [...kinds].map((name) => [
    name,
    total(results.filter(([{ kind }]) => kind === name)),
  ]);
  return { ...Object.fromEntries(rows), all: total(results) };
}

const atMost = (most: number, what: string, measured: number) => ({
  goal: `at most ${most}${what}`,
  measured: `${Number(measured.toFixed(1))}`,
  isMet: measured <= most,
});

/** Each of Android's goals for a set of journeys, what was measured, and whether that meets it. */
export function goalsOf(scores: Scores, set: 'usual' | 'hard') {
  const { all } = scores;
  const avoidable = (column: 'early' | 'journeys') =>
    BOUND_TO_BE_EARLY.reduce((rest, kind) => rest - (scores[kind]?.[column] ?? 0), all[column]);
  return [
    atMost(0, ' missed', all.missed),
    atMost(0, ' late', all.late),
    atMost(set === 'hard' ? 5 : 4, '% early', (100 * avoidable('early')) / avoidable('journeys')),
    atMost(1, '% with over two rings', (100 * all.overTwoRings) / all.journeys),
    ...(set === 'hard' ? [] : [atMost(12, ' fixes an hour', all.fixesAnHour)]),
  ];
}

/** Nothing can ring on an iPhone on silent between a restart and the first unlock. */
export const iosGoalOf = (scores: Scores) =>
  atMost(
    0,
    ' missed on iOS, locked restarts apart',
    scores.all.missed - (scores['locked-reboot']?.missed ?? 0),
  );
