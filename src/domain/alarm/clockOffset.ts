import { istInstant } from '../time';
import { withWatch, type Alarm, type Fix, type Watch } from './alarm';

/**
 * Keeps the times that an alarm took from the phone in step with the correction to its clock.
 * The timetable's and the provider's times were true all along.
 */
export function withClockOffset(alarm: Alarm, clockOffsetMs: number): Alarm {
  const { watch } = alarm;
  if (watch.clockOffsetMs === clockOffsetMs) return alarm;
  const changeMs = clockOffsetMs - (watch.clockOffsetMs ?? clockOffsetMs);
  // A second change may mean that the clock was reset, at a time unknown. Earlier is the safe way.
  const shiftMs = watch.clockOffsetMs === 0 ? changeMs : Math.min(changeMs, 0);

  const moment = (atMs: number | null) => atMs && atMs + shiftMs;
  const instant = (at: string) => istInstant(Date.parse(at) + shiftMs);
  const fix = (taken: Fix | null) => taken && { ...taken, atMs: taken.atMs + shiftMs };
  const points = (trail: Watch['trail']): Watch['trail'] =>
    trail.map(([atMs, km]) => [atMs + shiftMs, km]);

  return withWatch(
    {
      ...alarm,
      createdAt: instant(alarm.createdAt),
      firedAt: alarm.firedAt && instant(alarm.firedAt),
      snoozedUntilMs: moment(alarm.snoozedUntilMs),
      dismissedAtMs: moment(alarm.dismissedAtMs),
    },
    {
      clockOffsetMs,
      lastFix: fix(watch.lastFix),
      doubtedFix: fix(watch.doubtedFix),
      trail: points(watch.trail),
      recent: points(watch.recent),
      reportAskedAtMs: moment(watch.reportAskedAtMs),
      quietUntilMs: watch.quietUntilMs && watch.quietUntilMs + Math.min(shiftMs, 0),
    },
  );
}
