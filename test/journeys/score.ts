import { endsAtS, type Journey } from './journey';
import type { Replay } from './replay';

const EARLY_S = 30 * 60;
const LAST_USEFUL_S = 60;
const LATE_S = 15;
const CLEAR_VIEW_S = 10 * 60;

interface Score {
  journeys: number;
  missed: number;
  late: number;
  early: number;
  fixesAnHour: number;
}

/** A journey without `entersAt` and `arrivesAt` cannot be judged, and counts as no fault. */
export function faultsOf({ entersAt, arrivesAt, noLocation }: Journey, { rings }: Replay) {
  if (entersAt == null || arrivesAt == null) return { missed: false, late: false, early: false };
  const useful = rings.find((atS) => atS >= entersAt - EARLY_S && atS <= arrivesAt - LAST_USEFUL_S);
  const hadLocation = noLocation.every(
    ([from, to]) => to <= entersAt - CLEAR_VIEW_S || from > entersAt + LATE_S,
  );
  return {
    missed: useful === undefined,
    late: useful !== undefined && hadLocation && useful > entersAt + LATE_S,
    early: rings.some((atS) => atS < entersAt - EARLY_S),
  };
}

/** Up to the last ring, after which a dismissed alarm costs nothing and must not dilute the rate. */
const hoursWatched = (journey: Journey, { rings }: Replay) =>
  (rings.at(-1) ?? endsAtS(journey)) / 3600;

function total(results: [Journey, Replay][]): Score {
  const sum = (amount: (...result: [Journey, Replay]) => number | boolean) =>
    results.reduce((soFar, result) => soFar + Number(amount(...result)), 0);
  return {
    journeys: results.length,
    missed: sum((...result) => faultsOf(...result).missed),
    late: sum((...result) => faultsOf(...result).late),
    early: sum((...result) => faultsOf(...result).early),
    fixesAnHour: Number((sum((_, { fixes }) => fixes) / sum(hoursWatched) || 0).toFixed(1)),
  };
}

export function scoreByKind(results: [Journey, Replay][]): Record<string, Score> & { all: Score } {
  const kinds = new Set(results.flatMap(([{ kind }]) => kind ?? []));
  const rows = [...kinds].map((name) => [
    name,
    total(results.filter(([{ kind }]) => kind === name)),
  ]);
  return { ...Object.fromEntries(rows), all: total(results) };
}

/** Each goal, what was measured, and whether that meets it. */
export function goalsOf({ all, ...kinds }: ReturnType<typeof scoreByKind>) {
  const earlyPercent = (100 * all.early) / all.journeys;
  const mostFixes = Math.max(...Object.values(kinds).map(({ fixesAnHour }) => fixesAnHour));
  return [
    { goal: 'no stop missed', measured: `${all.missed}`, isMet: all.missed === 0 },
    { goal: 'no ring late', measured: `${all.late}`, isMet: all.late === 0 },
    { goal: 'at most 4% early', measured: `${earlyPercent.toFixed(1)}%`, isMet: earlyPercent <= 4 },
    {
      goal: 'at most 24 fixes an hour in each kind',
      measured: `${mostFixes}`,
      isMet: mostFixes <= 24,
    },
  ];
}
