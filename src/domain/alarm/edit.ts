import { istInstant } from '../time';
import { createAlarm, usesLocation, withWatch, type Alarm, type AlarmDraft } from './alarm';
import { sleepsUntilMs } from './sleep';

/** Armed again after a ring. */
export const rearm = (alarm: Alarm): Alarm =>
  withWatch(
    { ...alarm, state: 'Armed', firedAt: null, ringReason: null, snoozedUntilMs: null },
    { nearestKm: null, quietUntilMs: null, answeredRings: alarm.watch.answeredRings + 1 },
  );

/** Its 24 hours start again. */
export const renew = (alarm: Alarm, nowMs: number): Alarm =>
  withWatch({ ...alarm, createdAt: istInstant(nowMs) }, { isExpiryAnnounced: false });

/** The same alarm with new choices. The phone may be blind, so it keeps all that still holds. */
export function reviseAlarm(old: Alarm, draft: AlarmDraft, triggerKm: number, nowMs: number) {
  const alarm = { ...createAlarm(draft, triggerKm, old.id, nowMs), journeyId: old.journeyId };
  const { lastFix, trail, recent, report, isReportDoubted, heard } = old.watch;
  const isWatching = usesLocation(alarm) && sleepsUntilMs(alarm, nowMs) === null;
  const isSameStop = alarm.destCode === old.destCode;
  const isSameRun =
    alarm.trainNumber === old.trainNumber && alarm.run?.startDate === old.run?.startDate;
  return withWatch(alarm, {
    ...(isWatching && { lastFix }),
    ...(isWatching && isSameStop && { trail, recent }),
    ...(isSameStop && isSameRun && { report: draft.report ?? report, isReportDoubted, heard }),
  });
}
