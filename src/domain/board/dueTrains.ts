import type { Board, BoardEntry } from '../records/board';
import type { Reply } from '../records/reply';
import { MINUTE_MS } from '../time';

export const WINDOW_MIN = 120;
/** With no word of its leaving, a train counts as due this long past its time. */
const LINGER_MIN = 10;
/** An older board cannot say that a train is at the platform, or that none is due. */
const CURRENT_MIN = 5;

/** Whole minutes, so that the window agrees with the times on show. */
const minuteOf = (at: string | number) => Math.floor(new Date(at).getTime() / MINUTE_MS);

const leavingMinute = (entry: BoardEntry) => minuteOf(entry.expDep ?? entry.expTime);

/** A tracked train that the provider still lists had not left when the board was fetched. */
function lastMinuteHere(entry: BoardEntry, fetchedMinute: number) {
  const isAtPlatform = entry.state === 'atPlatform';
  const isAwaited = isAtPlatform ? entry.expDep !== null : entry.delayMin !== null;
  return isAwaited ? Math.max(leavingMinute(entry), fetchedMinute) : leavingMinute(entry);
}

/**
 * The board as it stands now, however old it is. `entries` are at the station or due within two
 * hours. `unreported` were due in the last two, latest first, and nothing says that they have left.
 */
export function boardAt({ entries, unreported = [], fetchedAt }: Reply<Board>, nowMs: number) {
  const [nowMinute, fetchedMinute] = [minuteOf(nowMs), minuteOf(fetchedAt)];
  const isPast = (minute: number) => minute + LINGER_MIN <= nowMinute;
  const isDue = (entry: BoardEntry) =>
    minutesUntilDue(entry, nowMs) <= WINDOW_MIN && !isPast(lastMinuteHere(entry, fetchedMinute));
  const mayBeLate = (entry: BoardEntry) =>
    entry.state === 'due' &&
    entry.delayMin === null &&
    isPast(leavingMinute(entry)) &&
    !isPast(fetchedMinute) &&
    minutesUntilDue(entry, nowMs) >= -WINDOW_MIN;

  return {
    entries: entries.filter(isDue),
    unreported: [...entries].reverse().concat(unreported).filter(mayBeLate),
  };
}

/** Negative once the expected time has gone by. */
export const minutesUntilDue = (entry: BoardEntry, nowMs: number) =>
  minuteOf(entry.expTime) - minuteOf(nowMs);

export const isCurrent = ({ fetchedAt }: Reply<Board>, nowMs: number) =>
  minuteOf(nowMs) - minuteOf(fetchedAt) <= CURRENT_MIN;
