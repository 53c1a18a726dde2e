import { HOUR_MS, MINUTE_MS } from '../time';
import { withWatch, type Alarm, type RingReason } from './alarm';
import { errorKm, fastestRunMs, kmToStation, leastKmToStation, TOP_SPEED_KMH } from './reach';
import type { RunChange, RunReport } from './runFacts';
import { lacksFix } from './sampling';
import { watchingSinceMs } from './sleep';
import { isUnderWay } from './trail';

/** How far a sound report can be out, in place and in time. */
const REPORT_ERROR = { km: 5, ms: 2 * MINUTE_MS };
/** No halt is longer, so a run that arrived earlier than this is not the one to watch for. */
const LONGEST_HALT_MS = 45 * MINUTE_MS;

/** The reported train cannot have been where the phone last was. */
function isBehindPhone(alarm: Alarm): boolean {
  const { lastFix, report } = alarm.watch;
  if (!lastFix || !report?.seen) return false;
  const runSinceKm = (Math.max(lastFix.atMs - report.seen.atMs, 0) / HOUR_MS) * TOP_SPEED_KMH;
  const phoneKm = kmToStation(alarm, lastFix) + errorKm(lastFix);
  return report.seen.directKm - runSinceKm > phoneKm + REPORT_ERROR.km;
}

/** Nothing that the phone has seen says that it is on another train than the reported one. */
export const agreesWithPhone = (alarm: Alarm) =>
  !alarm.watch.isReportDoubted && !isBehindPhone(alarm);

export function applyReport(alarm: Alarm, news: RunReport | null, isFresh: boolean, nowMs: number) {
  const { watch } = alarm;
  const report = news ?? watch.report;
  const told = withWatch(alarm, { report, reportTries: isFresh ? 0 : watch.reportTries });
  // Only a fix can clear the doubt: a train that follows the traveller's soon passes their last one.
  const isReportDoubted =
    (isUnderWay(alarm) && isBehindPhone(told)) || (watch.isReportDoubted && lacksFix(alarm, nowMs));
  const judged = withWatch(told, { isReportDoubted });
  const isNews = reportedPlace(judged) && report?.notBeforeMs !== watch.report?.notBeforeMs;
  return isNews ? withWatch(judged, { quietUntilMs: null }) : judged;
}

/** Where the train was last reported, if that is believable and newer than the phone's own fix. */
export function reportedPlace(alarm: Alarm) {
  const { lastFix, report } = alarm.watch;
  const seen = report?.seen;
  return seen && seen.atMs > (lastFix?.atMs ?? -Infinity) && agreesWithPhone(alarm) ? seen : null;
}

/** The run is reported to have reached the stop, at a time when the phone could have been on it. */
export function isReportedIn(alarm: Alarm): boolean {
  const { lastFix, report } = alarm.watch;
  if (!report?.reachedAtMs) return false;
  const earliestMs = lastFix
    ? lastFix.atMs + fastestRunMs(leastKmToStation(alarm, lastFix)) - REPORT_ERROR.ms
    : watchingSinceMs(alarm) - LONGEST_HALT_MS;
  return report.reachedAtMs >= earliestMs;
}

/** What the train's report rings for while the phone has no fix of its own. */
export function reportedReason(alarm: Alarm, nowMs: number): RingReason | null {
  const { report } = alarm.watch;
  if (!report || !lacksFix(alarm, nowMs)) return null;
  if (isReportedIn(alarm)) return report.hasLeftStop ? 'reportedPassed' : 'reportedAt';
  const isInside = (reportedPlace(alarm)?.km ?? Infinity) <= alarm.triggerKm;
  return isInside && report.hasStarted ? 'reportedNear' : null;
}

/** Why no time can be promised for the ring. */
export const runWarning = (alarm: Alarm): RunChange | 'reached' | null =>
  alarm.watch.report?.change ?? (isReportedIn(alarm) ? 'reached' : null);
