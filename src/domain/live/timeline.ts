import type { LiveStatus, LiveStop } from '../records/live';
import type { PathPoint } from '../records/schedule';
import { daysBetween, istDate } from '../time';
import { bestArrival, bestDeparture, type BestTime } from '../run/bestTimes';
import { fractionBetween } from '../run/path';
import { lastPassedStop, nextStop, standingStop, trainKm } from '../run/progress';
import { byCall } from '../run/calls';
import { legFinder } from '../run/routeAsRun';

/** At the end of a run there is nothing ahead to fill the screen. */
const SHOWN_BEFORE_TERMINUS = 2;

interface RowBase {
  key: string;
  /** The train was seen to cover the line at the top of this row. */
  isReached: boolean;
}

export interface StopRow extends RowBase {
  kind: 'stop';
  stop: LiveStop;
  /** The arrival; the departure at the origin, or where only that was reported. */
  time: BestTime | null;
  isDeparture: boolean;
  /** How many places the train passes between this halt and the next. */
  passingCount: number;
  isUnfolded: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type TimelineRow =
  | StopRow
  | (RowBase & { kind: 'day'; date: string; dayNumber: number })
  | (RowBase & { kind: 'place'; place: PathPoint })
  /** `fraction` of the way from the row above to the row below; null while standing above. */
  | (RowBase & { kind: 'train'; fraction: number | null });

function shownTime(live: LiveStatus, stop: LiveStop) {
  const isDeparture = stop.actArr === null && (stop.schArr === null || stop.actDep !== null);
  return { isDeparture, time: (isDeparture ? bestDeparture : bestArrival)(live, stop) };
}

/** The leg that the train is on. It has a row even at a halt, so that no refresh shifts the list. */
function withTrain(live: LiveStatus, from: LiveStop, to: LiveStop, places: PathPoint[]) {
  const km = trainKm(live);
  const isStanding = from.progress === 'here';
  const passedCount =
    isStanding || !live.isTracked ? 0 : places.filter((place) => place.km <= km).length;
  const fraction = fractionBetween(
    places[passedCount - 1]?.km ?? from.distanceKm,
    places[passedCount]?.km ?? to.distanceKm,
    km,
  );
  const rows = placeRows(places, passedCount);
  rows.splice(passedCount, 0, {
    kind: 'train',
    key: `train after ${from.stationCode} ${passedCount}`,
    isReached: live.isTracked && !isStanding,
    fraction: isStanding ? null : fraction,
  });
  return rows;
}

const placeRows = (places: PathPoint[], passedCount: number) =>
  places.map((place, index): TimelineRow => ({
    kind: 'place',
    key: `${place.code} ${place.km} km`,
    isReached: index < passedCount,
    place,
  }));

/** The last halt that the train has reached, or has gone past on a diversion. -1 if none. */
function reachedStopIndex(live: LiveStatus): number {
  const reached = standingStop(live) ?? lastPassedStop(live);
  if (!reached) return -1;
  const km = trainKm(live);
  let index = live.stops.indexOf(reached);
  const isLeftBehind = (stop?: LiveStop) => stop?.progress === 'skipped' && stop.distanceKm < km;
  while (isLeftBehind(live.stops[index + 1])) index++;
  return index;
}

/** `unfolded` holds the calls whose passing places are shown. */
export function timelineRows(
  live: LiveStatus,
  path: PathPoint[],
  unfolded: ReadonlySet<string>,
): TimelineRow[] {
  const findLeg = legFinder(path);
  const reachedIndex = reachedStopIndex(live);
  const isOnALeg = live.runState !== 'notStarted' && nextStop(live) !== undefined;
  let shownDate = live.startDate;

  return [...byCall(live.stops)].flatMap(([key, stop], index) => {
    const isReached = live.isTracked && index <= reachedIndex;
    const { time, isDeparture } = shownTime(live, stop);
    const following = live.stops[index + 1];
    const passing = findLeg(stop, following)?.slice(1, -1) ?? [];
    const places = unfolded.has(key) ? passing : [];
    const rows: TimelineRow[] = [];

    const date = time ? istDate(time.atMs) : shownDate;
    if (date > shownDate) {
      shownDate = date;
      const dayNumber = daysBetween(live.startDate, date) + 1;
      rows.push({ kind: 'day', key: date, isReached, date, dayNumber });
    }
    rows.push({
      kind: 'stop',
      key,
      isReached,
      stop,
      time,
      isDeparture,
      passingCount: passing.length,
      isUnfolded: places.length > 0,
      isFirst: index === 0,
      isLast: !following,
    });
    const hasTrain = isOnALeg && index === reachedIndex && following;
    return rows.concat(
      hasTrain
        ? withTrain(live, stop, following, places)
        : placeRows(places, isReached && index < reachedIndex ? places.length : 0),
    );
  });
}

/** The halts behind the last one reached. */
export const foldableStopCount = (live: LiveStatus) =>
  Math.max(0, reachedStopIndex(live) - (nextStop(live) ? 0 : SHOWN_BEFORE_TERMINUS));

export function withoutFirstStops(rows: TimelineRow[], count: number): TimelineRow[] {
  const firstShown = rows.filter((row) => row.kind === 'stop')[count];
  return count > 0 && firstShown ? rows.slice(rows.indexOf(firstShown)) : rows;
}
