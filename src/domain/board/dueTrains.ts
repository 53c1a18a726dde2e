import type { Board, BoardEntry } from '../records/board';
import type { Reply } from '../records/reply';
import { isOldReport } from '../run/progress';
import { MINUTE_MS } from '../time';

export const WINDOW_MIN = 120;
/** With no word of its leaving, a train counts as due this long past its time. */
const LINGER_MIN = 10;

/** Whole minutes, so that the window agrees with the times on show. */
const minuteOf = (at: string | number) => Math.floor(new Date(at).getTime() / MINUTE_MS);

const leavingMinute = (entry: BoardEntry) => minuteOf(entry.expDep ?? entry.expTime);

/** A tracked train that the provider still lists had not left when the board was fetched. */
function lastMinuteHere(entry: BoardEntry, fetchedMinute: number) {
  const isAtPlatform = entry.state === 'atPlatform';
  const isAwaited = isAtPlatform ? !endsHere(entry) : entry.delayMin !== null;
  return isAwaited ? Math.max(leavingMinute(entry), fetchedMinute) : leavingMinute(entry);
}

/**
 * The board as it stands now, however old it is. `entries` are at the station or due within two
 * hours, and `later` after that. `unreported` were due in the last two, latest first, and nothing
 * says that they have left.
 */
export function boardAt(board: Reply<Board>, nowMs: number) {
  const { entries, later = [], unreported = [], fetchedAt, timetable } = board;
  const nowMinute = minuteOf(nowMs);
  const fetchedMinute = timetable ? nowMinute : minuteOf(fetchedAt);
  const isPast = (minute: number) => minute + LINGER_MIN <= nowMinute;
  const isLater = (entry: BoardEntry) => minutesUntilDue(entry, nowMs) > WINDOW_MIN;
  const isDue = (entry: BoardEntry) =>
    !isLater(entry) && !isPast(lastMinuteHere(entry, fetchedMinute));
  const mayBeLate = (entry: BoardEntry) =>
    entry.state === 'due' &&
    entry.delayMin === null &&
    isPast(leavingMinute(entry)) &&
    !isPast(fetchedMinute) &&
    minutesUntilDue(entry, nowMs) >= -WINDOW_MIN;

  const listed = [...entries, ...later];
  return {
    entries: listed.filter(isDue),
    later: listed.filter(isLater),
    unreported: listed.reverse().concat(unreported).filter(mayBeLate),
  };
}

export const byExpectedTime = (a: BoardEntry, b: BoardEntry) =>
  Date.parse(a.expTime) - Date.parse(b.expTime);

export const endsHere = ({ expDep }: BoardEntry) => expDep === null;

/** The timetabled departure, or the arrival of a train that ends here. */
export const scheduledLeavingMs = ({ schDep, expDep, schTime, delayMin }: BoardEntry) =>
  Date.parse(schDep ?? (delayMin === null ? expDep : null) ?? schTime);

/** Negative once the expected time has gone by. */
export const minutesUntilDue = (entry: BoardEntry, nowMs: number) =>
  minuteOf(entry.expTime) - minuteOf(nowMs);

/** Null once the train is well past the time that its delay promised, as the delay has then grown. */
export function standingDelayMin(entry: BoardEntry, nowMs: number) {
  const hasEnded = entry.state === 'atPlatform' && endsHere(entry);
  return hasEnded || minutesUntilDue(entry, nowMs) > -LINGER_MIN ? entry.delayMin : null;
}

/** An old board cannot say that a train is at the platform, or that none is due. */
export const isLiveBoard = ({ fetchedAt, timetable }: Reply<Board>, nowMs: number) =>
  !timetable && !isOldReport(Date.parse(fetchedAt), nowMs);
