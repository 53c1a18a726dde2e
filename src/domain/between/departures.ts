import { isLiveBoard, scheduledLeavingMs, standingDelayMin } from '../board/dueTrains';
import type { ListedTrain } from '../records/between';
import type { Board, BoardEntry } from '../records/board';
import type { DisruptedRun } from '../records/disruptions';
import type { Reply } from '../records/reply';
import { listedDisruption, missedEnd, type Disruption } from '../run/disruption';
import type { Run } from '../run/run';
import { HOUR_MS, istMoment, MINUTE_MS, minutesBetween } from '../time';

/** One train between two stations, at its timetabled times. */
export interface TimedTrain {
  train: ListedTrain;
  departsMs: number;
  arrivesMs: number;
}

export interface Departure extends TimedTrain {
  /** `pastDue`: its time has gone by, and nothing says whether it has left. */
  state: 'ahead' | 'atPlatform' | 'pastDue' | 'departed' | 'cancelled';
  /** The timetabled time, moved by any rescheduling. Null if that is by an unknown amount. */
  dueMs: number | null;
  /** Null when it is known not to keep its time, and the new one is not known. */
  expectedMs: number | null;
  delayMin: number | null;
  platform: string | null;
  disruption: Disruption | null;
}

export interface DepartureNews {
  /** Of the station that the trains leave from. */
  board: Reply<Board> | null;
  findDisruption: (run: Run) => DisruptedRun | null;
}

/** The list's time can be the bundled timetable's, and differ this much from the board's. */
const SAME_CALL_MS = 6 * HOUR_MS;
const SOON_MS = HOUR_MS;

export function timedTrain(train: ListedTrain, date: string): TimedTrain {
  const departsMs = istMoment(date, train.departs);
  return { train, departsMs, arrivesMs: departsMs + train.durationMin * MINUTE_MS };
}

export const isDueSoon = ({ departsMs }: TimedTrain, nowMs: number) =>
  Math.abs(departsMs - nowMs) <= SOON_MS;

const listingOf = ({ number, startDate }: ListedTrain, find: DepartureNews['findDisruption']) =>
  startDate ? find({ trainNumber: number, startDate }) : null;

export const disruptionOfTrain = (train: ListedTrain, find: DepartureNews['findDisruption']) =>
  listedDisruption(listingOf(train, find));

/** A rescheduled run's new time is its origin's. Only its delay says when it is due further on. */
function dueMsOf(departsMs: number, listed: DisruptedRun | null) {
  if (!listed?.kinds.includes('rescheduled')) return departsMs;
  return listed.rescheduledByMin ? departsMs + listed.rescheduledByMin * MINUTE_MS : null;
}

/** The board's word on this departure. A train can call twice, and two of its runs can be listed. */
function callOnBoard(
  { train, departsMs }: TimedTrain,
  board: Board,
): BoardEntry | 'departed' | null {
  if (train.fromCode !== board.station.code) return null;
  const { entries, later = [], unreported = [], departed = [] } = board;
  const isOwn = ({ trainNumber }: { trainNumber: string }) => trainNumber === train.number;
  const [nearest] = [
    ...[...entries, ...later, ...unreported]
      .filter(isOwn)
      .map((entry) => ({ call: entry, offMs: Math.abs(scheduledLeavingMs(entry) - departsMs) })),
    ...departed.filter(isOwn).map(({ schDep }) => ({
      call: 'departed' as const,
      offMs: Math.abs(Date.parse(schDep) - departsMs),
    })),
  ].sort((a, b) => a.offMs - b.offMs);
  return nearest && nearest.offMs <= SAME_CALL_MS ? nearest.call : null;
}

/** A listed train as it stands now. Only a board can say that it has left. */
export function departureOf(
  timed: TimedTrain,
  { board, findDisruption }: DepartureNews,
  nowMs: number,
): Departure {
  const { train, departsMs } = timed;
  const listed = listingOf(train, findDisruption);
  const disruption = listedDisruption(listed);
  const dueMs = dueMsOf(departsMs, listed);
  const call = board && isLiveBoard(board, nowMs) ? callOnBoard(timed, board) : null;
  const entry = call === 'departed' ? null : call;
  const delayMin = entry && standingDelayMin(entry, nowMs);
  const forecastMs = entry && delayMin !== null ? Date.parse(entry.expDep ?? entry.expTime) : null;
  const isAwaited = entry !== null && entry.delayMin !== null;

  function state(): Departure['state'] {
    const isCalledOff =
      disruption && (disruption.kind === 'cancelled' || missedEnd(disruption, train));
    if (isCalledOff || entry?.state === 'cancelled') return 'cancelled';
    if (call === 'departed') return 'departed';
    if (entry?.state === 'atPlatform') return 'atPlatform';
    return isAwaited || dueMs === null || dueMs + MINUTE_MS > nowMs ? 'ahead' : 'pastDue';
  }

  return {
    ...timed,
    state: state(),
    dueMs,
    expectedMs: forecastMs ?? (isAwaited ? null : dueMs),
    delayMin:
      entry && forecastMs !== null ? minutesBetween(scheduledLeavingMs(entry), forecastMs) : null,
    platform: entry?.platform ?? null,
    disruption,
  };
}

export const canBeCaught = ({ state }: Departure) => state === 'ahead' || state === 'atPlatform';

/**
 * The trains to fold away, so that a day's list opens at the present. The last of those gone by
 * stays if it may only be late, or if no train follows it.
 */
export function earlierDepartures(departures: readonly Departure[], presentMs: number) {
  const gone = departures
    .filter((each) => !canBeCaught(each) && each.departsMs < presentMs)
    .sort((a, b) => a.departsMs - b.departsMs);
  const last = gone.at(-1);
  if (last && (isDueSoon(last, presentMs) || gone.length === departures.length)) gone.pop();
  return new Set(gone);
}

/** By the time they will really leave. A cancelled train keeps its place, so that it is seen. */
export const nextDepartures = (departures: readonly Departure[], count: number, nowMs: number) =>
  departures
    .filter((each) => canBeCaught(each) || (each.state === 'cancelled' && each.departsMs > nowMs))
    .sort((a, b) => (a.expectedMs ?? a.departsMs) - (b.expectedMs ?? b.departsMs))
    .slice(0, count);
