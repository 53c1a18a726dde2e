import type { LiveStatus, LiveStop } from '../records/live';
import type { PathPoint } from '../records/schedule';
import { daysBetween, istDate } from '../time';
import { bestArrival, bestDeparture, type BestTime } from '../run/bestTimes';
import { fractionBetween } from '../run/path';
import { lastPassedStop, nextStop, standingStop, stopId, trainKm } from '../run/progress';

/** At the end of a run there is nothing ahead to fill the screen. */
const SHOWN_BEFORE_TERMINUS = 2;

interface RowBase {
  key: string;
  /** The train has covered the line at the top of this row. */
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

/** The places passed after each halt. A leg that is not the timetable's, being diverted, has none. */
function passingPlaces(stops: LiveStop[], path: PathPoint[]): PathPoint[][] {
  const legs = new Map<string, PathPoint[]>();
  let fromIndex = 0;
  path.forEach((point, index) => {
    if (!point.isHalt) return;
    legs.set(`${path[fromIndex]?.code} ${point.code}`, path.slice(fromIndex + 1, index));
    fromIndex = index;
  });
  return stops.map(
    (stop, index) => legs.get(`${stop.stationCode} ${stops[index + 1]?.stationCode}`) ?? [],
  );
}

function shownTime(live: LiveStatus, stop: LiveStop) {
  const isDeparture = stop.actArr === null && (stop.schArr === null || stop.actDep !== null);
  return { isDeparture, time: (isDeparture ? bestDeparture : bestArrival)(live, stop) };
}

/** The leg that the train is on. It has a row even at a halt, so that no refresh shifts the list. */
function withTrain(live: LiveStatus, from: LiveStop, to: LiveStop, places: PathPoint[]) {
  const km = trainKm(live);
  const isStanding = from.progress === 'here';
  const passedCount = isStanding ? 0 : places.filter((place) => place.km <= km).length;
  const fraction = fractionBetween(
    places[passedCount - 1]?.km ?? from.distanceKm,
    places[passedCount]?.km ?? to.distanceKm,
    km,
  );
  const rows = placeRows(places, passedCount);
  rows.splice(passedCount, 0, {
    kind: 'train',
    key: `train after ${stopId(from)} ${passedCount}`,
    isReached: !isStanding,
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
  return live.stops.findLastIndex(
    (stop) => stop === reached || (stop.progress === 'skipped' && stop.distanceKm < km),
  );
}

/** `unfolded` holds the ids of the stops whose passing places are shown. */
export function timelineRows(
  live: LiveStatus,
  path: PathPoint[],
  unfolded: ReadonlySet<string>,
): TimelineRow[] {
  const passing = passingPlaces(live.stops, path);
  const reachedIndex = reachedStopIndex(live);
  const isOnALeg = live.runState !== 'notStarted' && nextStop(live) !== undefined;
  let shownDate = live.startDate;

  return live.stops.flatMap((stop, index) => {
    const key = stopId(stop);
    const isReached = index <= reachedIndex;
    const { time, isDeparture } = shownTime(live, stop);
    const following = live.stops[index + 1];
    const places = unfolded.has(key) ? (passing[index] ?? []) : [];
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
      passingCount: passing[index]?.length ?? 0,
      isUnfolded: places.length > 0,
      isFirst: index === 0,
      isLast: !following,
    });
    const hasTrain = isOnALeg && index === reachedIndex && following;
    return rows.concat(
      hasTrain
        ? withTrain(live, stop, following, places)
        : placeRows(places, index < reachedIndex ? places.length : 0),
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
