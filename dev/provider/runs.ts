import { runsOn } from '@/src/domain/runDays';
import { addDays, HOUR_MS, istDate, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import { chance, partWay } from './chance';
import { dayOffsetOf, haltAt, momentOf, type Stop, type Train } from './timetable';
import { trackThrough } from './track';

/** One day's journey of a train. */
export interface Run {
  train: Train;
  startDate: string;
}

const USUAL_DELAY_RANGE_MIN = [-10, 32] as const;
const PLATFORM_CHANGE_CHANCE = 0.1;
const PLATFORM_NOTICE_MS = 20 * MINUTE_MS;

/** The delay drifts from one drawn figure to the next, slowly enough for a believable speed. */
function delayMinAt({ train, startDate }: Run, minute: number) {
  if (train.isUntracked || train.isCancelled) return 0;
  const [least, most] = train.delayRangeMin ?? USUAL_DELAY_RANGE_MIN;
  const periods = (minute - train.origin.depMin) / Math.max(120, 5 * (most - least));
  const period = Math.floor(periods);
  // A train starts near its best, and a rescheduled one exactly at its new time.
  const startShare = train.rescheduledByMin ? 0 : 0.35;
  const drawn = (index: number) =>
    partWay(least, most, chance(train.number, startDate, index) * (index ? 1 : startShare));
  const driftMin = Math.max(0, partWay(drawn(period), drawn(period + 1), periods - period));
  return driftMin + (train.rescheduledByMin ?? 0);
}

/** When a minute of the timetable really comes. It never depends on the time of asking. */
function actualMs(run: Run, minute: number) {
  const exactMs = momentOf(run.startDate, minute + delayMinAt(run, minute));
  return Math.round(exactMs / SECOND_MS) * SECOND_MS;
}

/** The other line, fitted to the km and the time of the stretch that it replaces. */
export function diversionOf(train: Train) {
  if (!train.divertedVia) return undefined;
  const track = trackThrough(train.divertedVia);
  const [first, last] = [track[0]!, track.at(-1)!];
  const [from, to] = [haltAt(train, first.place.code), haltAt(train, last.place.code)];
  const added = track.slice(1, -1).map(({ place, km }, index): Stop => {
    const arrMin = Math.round(partWay(from.depMin, to.arrMin, km / last.km));
    const fittedKm = Math.round(partWay(from.km, to.km, km / last.km));
    const sequence = from.sequence + index + 1;
    return { sequence, place, km: fittedKm, isHalt: true, arrMin, depMin: arrMin + 2 };
  });
  const skipped = train.route.slice(from.sequence, to.sequence - 1);
  return { from, to, added, skipped, distanceKm: last.km };
}

export function stopsTravelled(train: Train) {
  const { added = [], skipped = [] } = diversionOf(train) ?? {};
  const kept = train.route.filter((stop) => !skipped.includes(stop));
  return [...kept, ...added].sort((a, b) => a.km - b.km);
}

/** What the provider knows of a run at `nowMs`. Reports come once a minute. */
export function reportOf(run: Run, nowMs: number) {
  const { train, startDate } = run;
  const atMs = nowMs - (nowMs % MINUTE_MS);
  const hasCome = (minute: number) => !train.isCancelled && actualMs(run, minute) <= atMs;

  const stops = stopsTravelled(train);
  const next = stops.slice(1).find((stop) => !hasCome(stop.arrMin));
  const last = next ? stops[stops.indexOf(next) - 1]! : train.terminus;
  const towards = next && hasCome(last.depMin) ? next : undefined;
  const leftMs = actualMs(run, last.depMin);
  const legMs = towards ? actualMs(run, towards.arrMin) - leftMs : 0;
  const share = towards ? (atMs - leftMs) / legMs : 0;
  const along = (measure: (stop: Stop) => number) =>
    partWay(measure(last), measure(towards ?? last), share);

  const hasStarted = hasCome(train.origin.depMin);
  const reachedMin = partWay(last.depMin, towards?.arrMin ?? 0, share);
  const delayMin = hasStarted
    ? Math.round(delayMinAt(run, reachedMin))
    : waitingDelayMin(run, atMs);
  // Forecasts hope to make up a minute in every hour.
  const forecastDelayMin = (minute: number) =>
    Math.max(0, delayMin - Math.trunc((minute - reachedMin) / 60));
  const progress = hasStarted ? (next ? 'running' : 'completed') : 'not-started';

  return {
    ...run,
    atMs,
    status: train.isCancelled ? 'cancelled' : progress,
    stops,
    last,
    isMoving: Boolean(towards),
    share,
    km: along((stop) => stop.km),
    position: { lat: along((stop) => stop.place.lat), lng: along((stop) => stop.place.lng) },
    speedKmh: towards ? (towards.km - last.km) / (legMs / HOUR_MS) : 0,
    delayMin,
    hasCome,
    /** The real time of a minute that has come, and a forecast for one that has not. */
    expectedMs: (minute: number) =>
      hasCome(minute)
        ? actualMs(run, minute)
        : momentOf(startDate, minute + forecastDelayMin(minute)),
  };
}
export type Report = ReturnType<typeof reportOf>;

function waitingDelayMin({ train, startDate }: Run, atMs: number) {
  if (train.isCancelled) return 0;
  const overdueMin = (atMs - momentOf(startDate, train.origin.depMin)) / MINUTE_MS;
  return Math.max(train.rescheduledByMin ?? 0, overdueMin);
}

export const usualPlatform = (train: Train, { place }: Stop) =>
  1 + Math.floor(chance(train.number, place.code) * (place.city ? 8 : 3));

/** Now and then the platform changes shortly before the train comes in. */
export function platformAt(report: Report, stop: Stop) {
  const isChanged =
    chance(report.train.number, report.startDate, stop.place.code) < PLATFORM_CHANGE_CHANCE &&
    report.atMs >= actualMs(report, stop.arrMin) - PLATFORM_NOTICE_MS;
  return usualPlatform(report.train, stop) + Number(isChanged);
}

/** Every run that can be on the line within a day of `nowMs`, oldest first. */
export function runsAround(train: Train, nowMs: number): Run[] {
  const daysBack = dayOffsetOf(train.terminus.arrMin) + 1;
  return Array.from({ length: daysBack + 2 }, (_, day) => addDays(istDate(nowMs), day - daysBack))
    .filter((startDate) => runsOn(train.runDays, startDate))
    .map((startDate) => ({ train, startDate }));
}

/** The latest run that has left and not yet arrived. */
export const runUnderWay = (train: Train, nowMs: number) =>
  runsAround(train, nowMs).findLast((run) => reportOf(run, nowMs).status === 'running');
