import { HOUR_MS, istMoment, MINUTE_MS } from '../time';
import type { Alarm } from './alarm';
import type { LinkedRun } from './runFacts';

/** Watching starts this long before a departure. Bundled times may have been revised since. */
export const WAKE_AHEAD_MS = { provider: 30 * MINUTE_MS, bundled: 2 * HOUR_MS };

const aheadOf = (run: LinkedRun, departureMs: number | null) =>
  (departureMs ?? istMoment(run.startDate)) - WAKE_AHEAD_MS[run.isBundled ? 'bundled' : 'provider'];

/** Shortly before the run leaves its origin. Until then the provider has nothing to report. */
export const nearlyDueAtMs = (run: LinkedRun) => aheadOf(run, run.leavesAtMs);

/** Shortly before the traveller boards, or before the run starts if their station is not known. */
export const nearlyBoardingAtMs = (run: LinkedRun) =>
  aheadOf(run, run.boardsAtMs ?? run.leavesAtMs);

/** When an alarm whose traveller cannot be on board yet starts watching; null once it has. */
export function sleepsUntilMs({ run }: Pick<Alarm, 'run'>, nowMs: number): number | null {
  if (!run?.isCertain && !run?.isFarOff) return null;
  const wakesAtMs = run.isCertain ? nearlyBoardingAtMs(run) : nearlyDueAtMs(run);
  return nowMs < wakesAtMs ? wakesAtMs : null;
}

/** When the phone was first asked for its position. */
export function watchingSinceMs(alarm: Alarm): number {
  const createdAtMs = Date.parse(alarm.createdAt);
  return sleepsUntilMs(alarm, createdAtMs) ?? createdAtMs;
}

/** Someone who sets an alarm at their own stop, and boards elsewhere later, is on no earlier run. */
export const setAtTheStop = <T extends Pick<Alarm, 'run'>>(alarm: T, nowMs: number): T =>
  alarm.run?.boardsAtMs && nowMs < nearlyBoardingAtMs(alarm.run)
    ? { ...alarm, run: { ...alarm.run, isCertain: true } }
    : alarm;
