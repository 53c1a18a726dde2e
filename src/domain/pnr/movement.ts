import type { Passenger } from '../records/pnr';
import { statusOf } from './party';
import type { Status } from './status';

type Movement =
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

/** Where the same passenger stood at an earlier check. */
export function statusThen(earlier: readonly Passenger[], { index }: Passenger): Status | null {
  const passenger = earlier.find((each) => each.index === index);
  return passenger ? statusOf(passenger) : null;
}

export const hasAnyoneMoved = (earlier: readonly Passenger[], now: readonly Passenger[]) =>
  now.some((passenger) => {
    const before = statusThen(earlier, passenger);
    return before && movementBetween(before, statusOf(passenger));
  });
