import { clamp } from '../clamp';
import { LONGEST_DELAY_MS } from '../run/run';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { usesLocation, type Alarm } from './alarm';
import { oncePerAlarm } from './oncePerAlarm';
import {
  fastestRunMs,
  kmToStation,
  leastKmToStation,
  runMs,
  SPRINT_KM,
  TOP_SPEED_KMH,
} from './reach';
import { agreesWithPhone } from './report';
import { nearlyBoardingAtMs, watchingSinceMs } from './sleep';
import {
  bestSpeedKmh,
  closingSpeedKmh,
  isPaceKnown,
  isUnderWay,
  isWaiting,
  presentSpeedKmh,
} from './trail';

/** A train may speed up by this much on what it has shown. */
const PACE_HEADROOM = 1.5;
/** A slow passenger train, halts included. */
export const SLOW_TRAIN_KMH = 30;
/** The average express, halts included. */
export const TYPICAL_SPEED_KMH = 55;
/** The speed limit of the trunk routes, and what the quickest trains average over a long way. */
const BRISK_KMH = { trunkLimit: 130, longRun: 90 };
/**
 * How late an earlier run is allowed for, with a fix and with none. This never chooses a run: it
 * is a margin against a wrong choice, and a wider one costs early rings.
 */
const EARLIER_RUN_DELAY_MS = { seen: 12 * HOUR_MS, unseen: 3 * HOUR_MS };
/** A revision moves few halts by more. For an alarm that has nothing but bundled times. */
const REVISION_MS = 30 * MINUTE_MS;

/** A limit on the arrival. */
export interface EarliestArrival {
  /** No train could be in sooner. */
  atMs: number;
  /** How much later this one is in, even running much faster than it has. */
  slackMs: number;
}

const NO_LIMIT: EarliestArrival = { atMs: -Infinity, slackMs: 0 };

function slackOver(alarm: Alarm, directKm: number): number {
  // Any train can sprint for a while, and one that has barely been seen may be the quickest.
  const isLongHaul = directKm >= SPRINT_KM && isPaceKnown(alarm);
  const leastKmh = isLongHaul ? BRISK_KMH.longRun : BRISK_KMH.trunkLimit;
  const sprintKmh = clamp(bestSpeedKmh(alarm) * PACE_HEADROOM, leastKmh, TOP_SPEED_KMH);
  return runMs(directKm, sprintKmh, BRISK_KMH.longRun) - fastestRunMs(directKm);
}

/**
 * How much earlier than the named run is the one that the phone may really be on. People on board
 * name today's run for yesterday's, and every run keeps the same times of day.
 */
export function earlierRunByMs(alarm: Alarm): number {
  const { run, watch } = alarm;
  if (!run?.dueAtMs || run.isCertain || run.isFarOff) return 0;
  if (!usesLocation(alarm) || isWaiting(alarm)) return 0;
  const soonestMs = watch.lastFix
    ? watch.lastFix.atMs + fastestRunMs(leastKmToStation(alarm, watch.lastFix))
    : watchingSinceMs(alarm);
  const seenDelayMs = run.isInDoubt ? LONGEST_DELAY_MS : EARLIER_RUN_DELAY_MS.seen;
  const delayMs = watch.lastFix ? seenDelayMs : EARLIER_RUN_DELAY_MS.unseen;
  const spareDays = (run.dueAtMs + delayMs - soonestMs) / DAY_MS;
  return Math.max(0, ...run.earlierRunDays.filter((days) => days < spareDays)) * DAY_MS;
}

/** Bundled times say only when a phone that has not set off could start to move. */
const setsOffAtMs = (alarm: Alarm) =>
  alarm.run?.isBundled && !isUnderWay(alarm)
    ? nearlyBoardingAtMs(alarm.run) - earlierRunByMs(alarm)
    : -Infinity;

function isBeforeBoarding(alarm: Alarm, atMs: number): boolean {
  const boardsAtMs = alarm.run?.boardsAtMs ?? alarm.run?.leavesAtMs ?? -Infinity;
  return atMs < boardsAtMs - earlierRunByMs(alarm);
}

/** No fix and no report has seen any of the ride. */
export function hasOnlyBundledTimes(alarm: Alarm): boolean {
  const { lastFix, report } = alarm.watch;
  if (!alarm.run?.isBundled || report) return false;
  return !lastFix || (isBeforeBoarding(alarm, lastFix.atMs) && !isUnderWay(alarm));
}

function earliestByPhone(alarm: Alarm): EarliestArrival {
  const { run, watch } = alarm;
  const createdAtMs = Date.parse(alarm.createdAt);
  const runFrom = (atMs: number, km: number) => ({
    atMs: Math.max(atMs, setsOffAtMs(alarm)) + fastestRunMs(km),
    slackMs: slackOver(alarm, km),
  });
  if (watch.lastFix) return runFrom(watch.lastFix.atMs, leastKmToStation(alarm, watch.lastFix));
  if (!run?.isBundled || !usesLocation(alarm)) return NO_LIMIT;
  // With no fix at all, a phone that has yet to board has the whole ride ahead of it.
  return isBeforeBoarding(alarm, createdAtMs) ? runFrom(0, run.rideKm) : runFrom(createdAtMs, 0);
}

/**
 * Bundled times do not put off the first ring, so it can be hours early. If there is nothing
 * else to go by they time the second, or the traveller would sleep on with no ring to come.
 */
function withBundledSlack(alarm: Alarm, limit: EarliestArrival): EarliestArrival {
  const notBeforeMs = alarm.run?.notBeforeMs;
  if (!notBeforeMs || !usesLocation(alarm) || !hasOnlyBundledTimes(alarm)) return limit;
  const byTimetableMs = notBeforeMs - earlierRunByMs(alarm) - REVISION_MS;
  return { ...limit, slackMs: Math.max(limit.slackMs, byTimetableMs - limit.atMs) };
}

/** The arrival if the phone has kept up `factor` times its recent pace since the last fix. */
function arrivalByPaceMs(alarm: Alarm, factor: number): number | null {
  const { lastFix } = alarm.watch;
  if (!lastFix) return null;
  const paceKmh = closingSpeedKmh(alarm) ?? Math.max(presentSpeedKmh(alarm), TYPICAL_SPEED_KMH);
  const speedKmh = Math.max(paceKmh, SLOW_TRAIN_KMH) * factor;
  return Math.round(lastFix.atMs + (kmToStation(alarm, lastFix) / speedKmh) * HOUR_MS);
}

/** The traveller may have named the wrong train, which must not overrule a moving phone. */
function withinPace(alarm: Alarm, limit: EarliestArrival): EarliestArrival {
  const paceMs = (isUnderWay(alarm) ? arrivalByPaceMs(alarm, PACE_HEADROOM) : null) ?? Infinity;
  const atMs = Math.min(limit.atMs, paceMs);
  return { atMs, slackMs: Math.min(limit.slackMs, paceMs - atMs) };
}

function earliestByTimetable(alarm: Alarm): EarliestArrival {
  const { run, watch } = alarm;
  if (!run?.notBeforeMs) return NO_LIMIT;
  const paddingMs = (run.dueAtMs ?? Infinity) - run.notBeforeMs;
  const slackMs = Math.min(slackOver(alarm, run.lastLegKm), paddingMs);
  if (!usesLocation(alarm)) {
    return { atMs: run.notBeforeMs - (run.isBundled ? REVISION_MS : 0), slackMs };
  }
  if (run.isBundled || watch.report?.change) return NO_LIMIT;
  return withinPace(alarm, { atMs: run.notBeforeMs - earlierRunByMs(alarm), slackMs });
}

function earliestByReport(alarm: Alarm): EarliestArrival {
  const { report, lastFix } = alarm.watch;
  if (!report?.notBeforeMs || report.change) return NO_LIMIT;
  const limit = { atMs: report.notBeforeMs, slackMs: slackOver(alarm, report.seen?.directKm ?? 0) };
  if (lastFix && report.seen && agreesWithPhone(alarm) && !isOfLaterRun(alarm)) return limit;
  return earlierRunByMs(alarm) > 0 ? NO_LIMIT : withinPace(alarm, limit);
}

/** Tomorrow's train stands at the origin just where a phone on today's was seen. */
function isOfLaterRun(alarm: Alarm): boolean {
  const { run, watch } = alarm;
  return earlierRunByMs(alarm) > 0 && (watch.lastFix?.atMs ?? 0) < (run?.leavesAtMs ?? 0);
}

/** The latest of what the last fix, the timetable and the train's report each allow. */
export const earliestArrival = oncePerAlarm((alarm) =>
  [
    withBundledSlack(alarm, earliestByPhone(alarm)),
    earliestByTimetable(alarm),
    earliestByReport(alarm),
  ].reduce((latest, limit) => (limit.atMs > latest.atMs ? limit : latest)),
);

/** A guess, the sooner of the phone's and the run's. It never holds back a ring. */
export function likelyArrivalMs(alarm: Alarm): number | null {
  const byRunMs = alarm.watch.report?.expectedAtMs ?? alarm.run?.dueAtMs ?? null;
  const byPhoneMs = arrivalByPaceMs(alarm, 1);
  if (byRunMs === null || byPhoneMs === null) return byRunMs ?? byPhoneMs;
  const isOverdue = byRunMs < (alarm.watch.lastFix?.atMs ?? 0);
  return isOverdue ? byPhoneMs : Math.min(byRunMs, byPhoneMs);
}
