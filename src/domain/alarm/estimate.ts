import { clamp } from '../clamp';
import type { Position } from '../geo';
import { HOUR_MS, MINUTE_MS } from '../time';
import { createAlarm, TRIGGER_KMS, usesLocation, type Alarm, type AlarmDraft } from './alarm';
import { earlierRunByMs, TYPICAL_SPEED_KMH } from './arrival';
import { clockAlarmAtMs } from './clock';
import { kmToStation } from './reach';
import { runWarning } from './report';
import type { LinkedRun } from './runFacts';
import { setAtTheStop, sleepsUntilMs } from './sleep';
import { closingSpeedKmh, hasTravelled, presentSpeedKmh, RIDING_KMH } from './trail';

/** Timetables pad the last leg, so a slower figure would promise minutes that are not there. */
const APPROACH_SPEED_KMH = { least: 40, most: 110 };
/** To climb down, gather the luggage and reach the door. */
const GETTING_READY_MIN = 5;

type Phone = Position & { speedKmh?: number | null; closingKmh?: number | null; atMs?: number };

export interface RingEstimate {
  /** From the phone to the station; null with no position, or for an alarm that uses none. */
  distanceKm: number | null;
  /** Saving now would ring at once. */
  isInside: boolean;
  /** When inside: the widest trigger that would not ring at once, if there is one. */
  shorterTriggerKm: number | null;
  /** When the choice leaves too little time to get ready: the shortest that leaves enough. */
  longerTriggerKm: number | null;
  /** About how long the ring comes before the arrival. */
  leadMin: number;
  /** Null when nothing says when the train gets there, or it is reported that it will not. */
  timing: { ringsAtMs: number; arrivesAtMs: number; basis: 'live' | 'timetable' | 'pace' } | null;
  /** When watching starts, for a traveller who cannot be on board yet. */
  sleepsUntilMs: number | null;
}

function timetabledApproachKmh(run: LinkedRun | null): number {
  const [first, last] = [run?.approach[0], run?.approach.at(-1)];
  if (!first?.dueAtMs || !last?.dueAtMs || last.dueAtMs <= first.dueAtMs) return TYPICAL_SPEED_KMH;
  const speedKmh = ((last.km - first.km) * HOUR_MS) / (last.dueAtMs - first.dueAtMs);
  return clamp(speedKmh, APPROACH_SPEED_KMH.least, APPROACH_SPEED_KMH.most);
}

/** For the last `km` to the stop: at the phone's own speed if it is moving, else the timetable's. */
export function approachMinutes(km: number, run: LinkedRun | null, phoneKmh = 0): number {
  const speedKmh =
    phoneKmh >= RIDING_KMH
      ? Math.max(phoneKmh, APPROACH_SPEED_KMH.least)
      : timetabledApproachKmh(run);
  return Math.max(Math.round((km / speedKmh) * 60), 1);
}

function arrivalOf(draft: AlarmDraft, phone: Phone | null, nowMs: number) {
  const { run, report } = draft;
  if (report?.change) return undefined;
  const isRunAhead = !report?.hasReachedStop;
  const arrivalAtMs = (speedKmh: number) =>
    phone ? (phone.atMs ?? nowMs) + (kmToStation(draft, phone) / speedKmh) * HOUR_MS : 0;
  const closingKmh = phone?.closingKmh ?? 0;
  // With no report, only the phone's distance shows that the train cannot keep its time.
  const canKeepTime =
    (run?.dueAtMs ?? 0) >= arrivalAtMs(Math.max(closingKmh, APPROACH_SPEED_KMH.most));
  const arrivals = [
    { basis: 'live', arrivesAtMs: (isRunAhead && report?.expectedAtMs) || 0 },
    { basis: 'timetable', arrivesAtMs: (isRunAhead && canKeepTime && run?.dueAtMs) || 0 },
    { basis: 'pace', arrivesAtMs: closingKmh >= RIDING_KMH ? arrivalAtMs(closingKmh) : 0 },
  ] as const;
  return arrivals.find(({ arrivesAtMs }) => arrivesAtMs > nowMs);
}

/** For Setup. It is shown as an estimate, and has no say in when the alarm rings. */
export function estimateRing(
  draft: AlarmDraft,
  triggerKm: number,
  ownPhone: Phone | null,
  nowMs: number,
): RingEstimate {
  const phone = usesLocation(draft) ? ownPhone : null;
  const distanceKm = phone && kmToStation(draft, phone);
  const isAtStop = distanceKm !== null && distanceKm <= triggerKm;
  const wakesAtMs = sleepsUntilMs(isAtStop ? setAtTheStop(draft, nowMs) : draft, nowMs);
  const isInside = isAtStop && wakesAtMs === null;

  // Far from the stop, a crawl says nothing about the last few km.
  const speedKmh = Math.max(phone?.speedKmh ?? 0, timetabledApproachKmh(draft.run));
  const leadMinAt = (km: number) => approachMinutes(km, draft.run, speedKmh);
  const longerKm = TRIGGER_KMS.find((km) => leadMinAt(km) >= GETTING_READY_MIN) ?? 0;

  const arrival = arrivalOf(draft, phone, nowMs);
  // With neither fixes nor reports to go by, it rings before the earliest possible arrival.
  const isByClock = arrival && !usesLocation(draft) && !draft.report?.seen;
  const leadMs = isByClock
    ? arrival.arrivesAtMs - clockAlarmAtMs(createAlarm(draft, triggerKm, '', nowMs))
    : leadMinAt(triggerKm) * MINUTE_MS;
  const leadMin = Math.max(Math.round(leadMs / MINUTE_MS), 1);
  const isTooShort = leadMin < GETTING_READY_MIN && longerKm > triggerKm;

  return {
    distanceKm,
    isInside,
    shorterTriggerKm: isInside ? (TRIGGER_KMS.findLast((km) => km < distanceKm) ?? null) : null,
    longerTriggerKm: isTooShort && longerKm < (distanceKm ?? Infinity) ? longerKm : null,
    leadMin,
    timing: arrival
      ? { ...arrival, ringsAtMs: Math.max(arrival.arrivesAtMs - leadMs, nowMs) }
      : null,
    sleepsUntilMs: wakesAtMs,
  };
}

/** The same for a saved alarm, from what it has seen since. */
export function estimateAlarm(alarm: Alarm, nowMs: number): RingEstimate {
  const { lastFix, report } = alarm.watch;
  const phone = lastFix && {
    ...lastFix,
    speedKmh: presentSpeedKmh(alarm),
    closingKmh: closingSpeedKmh(alarm),
  };
  // A phone that is well on its way before the named run has started is on another.
  const isOnAnotherRun =
    hasTravelled(alarm) && earlierRunByMs(alarm) > 0 && nowMs < (alarm.run?.leavesAtMs ?? 0);
  const draft = isOnAnotherRun ? { ...alarm, run: null, report: null } : { ...alarm, report };
  return {
    ...estimateRing(draft, alarm.triggerKm, phone, nowMs),
    sleepsUntilMs: sleepsUntilMs(alarm, nowMs),
    ...(runWarning(alarm) && { timing: null }),
  };
}
