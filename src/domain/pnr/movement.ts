import type { Status } from './status';

export type Movement =
  /** Along one queue. */
  | { kind: 'up' | 'down'; places: number }
  /** To another status or berth. RAC and the waiting list are numbered apart. */
  | { kind: 'changed' };

/** Null when nothing is known to have moved. */
export function movementBetween(before: Status, now: Status): Movement | null {
  if (before.kind === 'unknown' || now.kind === 'unknown') return null;
  if (before.kind !== now.kind) return { kind: 'changed' };
  if (before.wlNumber !== null && now.wlNumber !== null) {
    const places = before.wlNumber - now.wlNumber;
    return places === 0 ? null : { kind: places > 0 ? 'up' : 'down', places: Math.abs(places) };
  }
  const hasNewBerth =
    now.berth !== null && (before.coach !== now.coach || before.berth !== now.berth);
  return hasNewBerth ? { kind: 'changed' } : null;
}
