import type { DisruptedRun, Stretch } from './records/disruptions';

type RouteChanges = Pick<
  DisruptedRun,
  | 'kinds'
  | 'newOriginCode'
  | 'newTerminusCode'
  | 'cancelledStretches'
  | 'diversions'
  | 'skippedCodes'
>;

/**
 * Which of a route's places a disrupted run misses. Pass the full path where it is known, since a
 * stretch can end at a place that is no halt. A stretch that is not on the route is ignored.
 */
export function missedHalts(run: RouteChanges, codes: readonly string[]): boolean[] {
  if (run.kinds.includes('cancelled')) return codes.map(() => true);

  const spanOf = ({ fromCode, toCode }: Stretch) => {
    const before = codes.indexOf(toCode, codes.indexOf(fromCode) + 1);
    const after = before > 0 ? codes.lastIndexOf(fromCode, before - 1) : -1;
    return after < 0 ? [] : { after, before };
  };
  const newTerminus = codes.lastIndexOf(run.newTerminusCode ?? '');
  const gaps = [
    { after: -1, before: codes.indexOf(run.newOriginCode ?? '') },
    { after: newTerminus, before: newTerminus < 0 ? 0 : codes.length },
    ...run.diversions.flatMap(spanOf),
    // A cancelled stretch includes an end of the route that it touches.
    ...run.cancelledStretches.flatMap(spanOf).map(({ after, before }) => ({
      after: after === 0 ? -1 : after,
      before: before === codes.length - 1 ? codes.length : before,
    })),
  ];
  return codes.map(
    (code, index) =>
      run.skippedCodes.includes(code) ||
      gaps.some(({ after, before }) => after < index && index < before),
  );
}
