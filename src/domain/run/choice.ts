import type { Position } from '../geo';
import type { Schedule } from '../records/schedule';
import { HOUR_MS, istDate } from '../time';
import { carriedDelayMs } from './bestTimes';
import { journeyStops } from './journey';
import { isNearby, runsAround, type Knowledge, type NearbyRun } from './nearbyRuns';
import { projectOnPath } from './path';
import { seenAtKm } from './progress';
import { LONGEST_DELAY_MS } from './run';
import { isOver, isSettled, remotenessMs, remotenessOf } from './state';
import { dueAtKmMs } from './timing';

/** What is known of the person who asks about a train. */
export interface Clues extends Knowledge {
  /** The runs that they have a ticket, an alarm or a stop on. */
  markedDates?: readonly string[];
  /** Where they are, on board or not. */
  position?: Position | null;
  /** Where on the route they are, having said that they are on board. */
  ridingAtKm?: number;
}

/** A train cannot leave a halt before its time, so it can only be early by a leg's slack. */
export const MOST_EARLY_MS = 2 * HOUR_MS;
/** Wide enough for someone at home in a city that the train serves. */
const NEAR_ROUTE_KM = 30;
/** More than a train covers before its report is old. */
const APART_KM = 50;
/** A train waits at its origin, or in the yard beside it, for any length of time. */
const ORIGIN_KM = 1;

/** Where on the route the person is. One who names only where they board is waiting there. */
function placeKm({ path, stops }: Schedule, clues: Clues) {
  if (clues.ridingAtKm !== undefined) return clues.ridingAtKm;
  const ends = journeyStops(stops, clues);
  if (!ends) return null;
  const place = clues.position && projectOnPath(path, clues.position);
  const isOnJourney =
    place &&
    (place.isOnRoute || place.offsetKm <= NEAR_ROUTE_KM) &&
    place.km >= ends.from.distanceKm &&
    place.km < ends.to.distanceKm;
  if (isOnJourney) return place.km;
  return clues.fromCode && !clues.toCode ? ends.from.distanceKm : null;
}

interface Fit {
  run: NearbyRun;
  /** Infinite for a run that cannot be the one. */
  remotenessMs: number;
  /** Its time has gone by, and nothing says that the train has. */
  mayBeLate: boolean;
  /** A report says that it has. */
  isSeenGone: boolean;
}

const isUnsettled = ({ report }: NearbyRun, nowMs: number) => !report || !isSettled(report, nowMs);

function fitToJourney(run: NearbyRun, { toCode }: Clues, nowMs: number): Fit {
  const { stage, source } = run.state;
  // With no stations named, the question may well be whether the train has come in.
  const isOut = stage === 'finished' && (Boolean(toCode) || source === 'timetable');
  return {
    run,
    remotenessMs: isOut ? Infinity : remotenessMs(run.times, run.report, nowMs),
    mayBeLate: stage === 'overdue',
    isSeenGone: run.report?.stage === 'finished',
  };
}

function fitToPlace(
  run: NearbyRun,
  place: { km: number; dueAtMs: number; isRiding: boolean },
  nowMs: number,
): Fit {
  const { status, state } = run;
  const expectedMs = place.dueAtMs + ((status && carriedDelayMs(status)) ?? 0);
  const trainAheadKm = ((status && seenAtKm(status)) ?? place.km) - place.km;
  const isSeenGone = run.report?.stage === 'finished' || trainAheadKm > APART_KM;
  const hasGone = isSeenGone || nowMs > expectedMs + LONGEST_DELAY_MS;
  const isYetToCome =
    (place.km > ORIGIN_KM && nowMs < place.dueAtMs - MOST_EARLY_MS) ||
    (trainAheadKm < -APART_KM && !isUnsettled(run, nowMs));
  const isOut = hasGone || (place.isRiding && (isYetToCome || isOver(state.stage)));
  return {
    run,
    remotenessMs: isOut
      ? Infinity
      : remotenessOf({ departsAtMs: expectedMs, arrivesAtMs: expectedMs }, nowMs),
    mayBeLate: !isOut && nowMs > expectedMs && isUnsettled(run, nowMs),
    isSeenGone,
  };
}

/**
 * The run that a person means: one that they have marked, if it is nearby; else the nearest in
 * time to their place, or to their journey. `doubtDate` is a run that would be the answer if it
 * were late, and has no report to say. Its report settles the doubt.
 */
export function likeliestRun(schedule: Schedule, clues: Clues, nowMs: number) {
  const today = istDate(nowMs);
  const km = placeKm(schedule, clues);
  const hasStations = Boolean(clues.fromCode || clues.toCode);
  const isRiding = clues.ridingAtKm !== undefined;
  const isMarked = ({ run }: Fit) => clues.markedDates?.includes(run.startDate) ?? false;
  const isFavoured = (fit: Fit) => isMarked(fit) && isNearby(fit.remotenessMs);

  const fits = runsAround(schedule, clues, nowMs)
    .map((run) =>
      km === null
        ? fitToJourney(run, clues, nowMs)
        : fitToPlace(run, { km, dueAtMs: dueAtKmMs(schedule, run.startDate, km), isRiding }, nowMs),
    )
    .filter((fit) => fit.run.runs || isMarked(fit))
    .filter((fit) => fit.run.startDate <= today || hasStations || km !== null || isFavoured(fit));

  // Of several under way: the next to reach their station; else one looked at before; else the newest.
  const tieBreak = ({ run: one }: Fit, { run: other }: Fit) =>
    clues.toCode
      ? one.times.departsAtMs - other.times.departsAtMs
      : Number(!one.report) - Number(!other.report) ||
        other.times.departsAtMs - one.times.departsAtMs;
  const inOrder = (one: Fit, other: Fit) =>
    Number(isFavoured(other)) - Number(isFavoured(one)) ||
    one.remotenessMs - other.remotenessMs ||
    tieBreak(one, other);
  const [best] = fits.filter((fit) => fit.remotenessMs < Infinity).sort(inOrder);

  // Runs of one train do not overtake each other, so those before one that has gone have too.
  const doubt = fits
    .slice(fits.findLastIndex(({ isSeenGone }) => isSeenGone) + 1)
    .findLast((fit) => fit.mayBeLate && best && inOrder({ ...fit, remotenessMs: 0 }, best) <= 0);
  const fallbackDate = (isRiding && clues.markedDates?.[0]) || today;
  return {
    startDate: best?.run.startDate ?? fallbackDate,
    doubtDate: doubt?.run.startDate ?? null,
  };
}
