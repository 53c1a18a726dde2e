import { clamp } from '../clamp';
import type { Position } from '../geo';
import { HOUR_MS, MINUTE_MS } from '../time';
import { TRIGGER_KMS, type Alarm, type AlarmDraft, type LinkedRun } from './alarm';
import { TYPICAL_SPEED_KMH } from './clock';
import { kmToStation } from './reach';
import { sleepsUntilMs } from './run';
import { closingSpeedKmh, RIDING_KMH } from './trail';

/** Timetables pad the last leg, so a slower figure would promise minutes that are not there. */
const APPROACH_SPEED_KMH = { least: 40, most: 110 };

export interface RingEstimate {
  /** From the phone to the station; null with no position. */
  distanceKm: number | null;
  /** Saving now would ring at once. */
  isInside: boolean;
  /** When inside: the widest trigger that would not ring at once, if there is one. */
  shorterTriggerKm: number | null;
  /** About how long the ring comes before the arrival. */
  leadMin: number;
  /** Null when nothing says when the train gets there. */
  timing: { ringsAtMs: number; arrivesAtMs: number; basis: 'live' | 'timetable' | 'pace' } | null;
  /** When tracking starts, for a run that is still far off. */
  sleepsUntilMs: number | null;
}

function approachSpeedKmh(run: LinkedRun | null): number {
  const [first, last] = [run?.approach[0], run?.approach.at(-1)];
  if (!first?.dueAtMs || !last?.dueAtMs || last.dueAtMs <= first.dueAtMs) return TYPICAL_SPEED_KMH;
  const speedKmh = ((last.km - first.km) * HOUR_MS) / (last.dueAtMs - first.dueAtMs);
  return clamp(speedKmh, APPROACH_SPEED_KMH.least, APPROACH_SPEED_KMH.most);
}

/** For Setup. It is shown as an estimate, and has no say in when the alarm rings. */
export function estimateRing(
  draft: AlarmDraft,
  triggerKm: number,
  phone: (Position & { closingKmh?: number | null }) | null,
  nowMs: number,
): RingEstimate {
  const distanceKm = phone && kmToStation(draft, phone);
  const wakesAtMs = sleepsUntilMs(draft, nowMs);
  const isInside = distanceKm !== null && distanceKm <= triggerKm && wakesAtMs === null;
  const leadMin = Math.max(Math.round((triggerKm / approachSpeedKmh(draft.run)) * 60), 1);

  const closingKmh = phone?.closingKmh ?? 0;
  const byPaceMs =
    distanceKm && closingKmh >= RIDING_KMH ? nowMs + (distanceKm / closingKmh) * HOUR_MS : null;
  const timingFrom = (basis: 'live' | 'timetable' | 'pace', arrivesAtMs?: number | null) =>
    arrivesAtMs && arrivesAtMs > nowMs
      ? { basis, arrivesAtMs, ringsAtMs: Math.max(arrivesAtMs - leadMin * MINUTE_MS, nowMs) }
      : null;

  return {
    distanceKm,
    isInside,
    shorterTriggerKm: isInside ? (TRIGGER_KMS.findLast((km) => km < distanceKm) ?? null) : null,
    leadMin,
    timing:
      timingFrom('live', draft.report?.expectedAtMs) ??
      timingFrom('timetable', draft.run?.dueAtMs) ??
      timingFrom('pace', byPaceMs),
    sleepsUntilMs: wakesAtMs,
  };
}

/** The same for a saved alarm, from what it has seen since. */
export function estimateAlarm(alarm: Alarm, nowMs: number): RingEstimate {
  const { lastFix, report } = alarm.watch;
  const phone = lastFix && { ...lastFix, closingKmh: closingSpeedKmh(alarm) };
  return estimateRing({ ...alarm, report }, alarm.triggerKm, phone, nowMs);
}
