import { bestArrival, bestDeparture, type BestTime } from '../run/bestTimes';
import { fractionBetween } from '../run/path';
import { kmToGo, runPhase, trainKm } from '../run/progress';
import type { LiveStatus, LiveStop } from '../records/live';
import type { PnrRecord } from '../records/pnr';
import { ticketStops, type Journey } from './journey';

export interface RideProgress {
  /** `skipped`: this run is diverted past `stop`, or cancelled there. */
  stage: 'awaited' | 'riding' | 'arrived' | 'skipped' | 'cancelled';
  /** The boarding station until the train has left it, and then the destination. */
  stop: LiveStop;
  time: BestTime | null;
  /** Of the ticket's own stretch. Null unless the train is on it and is tracked. */
  covered: { fraction: number; kmToGo: number } | null;
}

/** A run's live status, as it concerns one ticket. */
export function rideProgress(ticket: PnrRecord, live: LiveStatus): RideProgress | null {
  const ends = ticketStops(ticket, live.stops);
  if (!ends) return null;
  const { boarding, dest } = ends;

  if (live.runState === 'cancelled') {
    return { stage: 'cancelled', stop: boarding, time: null, covered: null };
  }
  const skipped = [boarding, dest].find((stop) => stop.progress === 'skipped');
  if (skipped) return { stage: 'skipped', stop: skipped, time: null, covered: null };
  if (boarding.progress !== 'passed') {
    return { stage: 'awaited', stop: boarding, time: bestDeparture(live, boarding), covered: null };
  }

  const time = bestArrival(live, dest);
  if (runPhase(live) === 'untracked') return { stage: 'riding', stop: dest, time, covered: null };
  const covered = {
    fraction: fractionBetween(boarding.distanceKm, dest.distanceKm, trainKm(live)),
    kmToGo: kmToGo(live, dest),
  };
  return { stage: dest.progress === 'ahead' ? 'riding' : 'arrived', stop: dest, time, covered };
}

/** When the train reached the ticket's destination, or is now expected to. */
export function reportedArrival(ticket: PnrRecord, live: LiveStatus): Journey['arrival'] {
  const dest = ticketStops(ticket, live.stops)?.dest;
  const time = dest && bestArrival(live, dest);
  if (!time || time.basis === 'timetable') return null;
  return { atMs: time.atMs, hasHappened: time.basis === 'actual' };
}
