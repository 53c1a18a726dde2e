import type { Timing } from './search';

/** A change means another ticket and the risk of missing it, so it must save more than this. */
export const WORTH_A_CHANGE_MIN = 120;
/** Some people will take a journey this much longer to be spared a change. */
const PATIENCE = { factor: 1.5, extraMin: 180 };

const arrivalOf = ({ arrivesMin }: Timing) => arrivesMin;
export const durationOf = ({ arrivesMin, departsMin }: Timing) => arrivesMin - departsMin;

type Measure = (option: Timing) => number;

const orderBy = (measure: Measure) => (a: Timing, b: Timing) =>
  measure(a) - measure(b) ||
  a.changes - b.changes ||
  durationOf(a) - durationOf(b) ||
  a.arrivesMin - b.arrivesMin;

/** Of those within `toleranceMin` of the best by a measure, the best with the fewest changes. */
function bestBy<Option extends Timing>(
  options: readonly Option[],
  measure: Measure,
  toleranceMin = WORTH_A_CHANGE_MIN,
): Option | undefined {
  const limit = Math.min(...options.map(measure)) + toleranceMin;
  return options
    .filter((option) => measure(option) <= limit)
    .sort((a, b) => a.changes - b.changes || orderBy(measure)(a, b))[0];
}

export const soonestOf = <Option extends Timing>(options: readonly Option[]) =>
  bestBy(options, arrivalOf);

/** The soonest, the shortest, and the one with fewest changes that is not far too long. */
export function worthWeighing<Option extends Timing>(options: readonly Option[]): Option[] {
  const shortestMin = Math.min(...options.map(durationOf));
  const patienceMin = shortestMin * (PATIENCE.factor - 1) + PATIENCE.extraMin;
  const picks = [
    soonestOf(options),
    bestBy(options, durationOf),
    bestBy(options, durationOf, patienceMin),
  ];
  return [...new Set(picks)].filter((pick) => pick !== undefined);
}

export type Merit = 'soonest' | 'fewestChanges' | 'shortest';

/** What can truly be said for a journey, beside all that is shown with it. */
export function meritsOf(journey: Timing, shown: readonly Timing[]): Merit[] {
  const isBest = (measure: Measure) =>
    shown.every((other) => orderBy(measure)(journey, other) <= 0);
  const merits: Record<Merit, boolean> = {
    soonest: isBest(arrivalOf),
    fewestChanges:
      isBest(({ changes }) => changes) && shown.some(({ changes }) => changes > journey.changes),
    shortest: isBest(durationOf),
  };
  return (Object.keys(merits) as Merit[]).filter((merit) => merits[merit]);
}
