import {
  endAlarm,
  isSuccessor,
  keptWatchingAfter,
  ring,
  usesLocation,
  withWatch,
  type Alarm,
  type Fix,
  type ReadinessItem,
} from './alarm';
import { clockAlarmAtMs, secondRingAtMs, snoozeLengthMs } from './clock';
import { rearm, renew } from './edit';
import { expiresAtMs, expiryWarningAtMs, isJourneyOn } from './expiry';
import { applyFenceEntry, applyFixes } from './fixes';
import { applyReport, reportedReason } from './report';
import { reportNeed, type ReportNeed } from './reportTimes';
import { ringButtons } from './ringButtons';
import type { RunReport } from './runFacts';
import { isBlind, lacksFix } from './sampling';
import { sleepsUntilMs } from './sleep';
import { followSuccessor, successorEndsAtMs, successorOf } from './successor';

export const RING_BUTTONS = ['keepWatching', 'dismiss', 'snooze'] as const;
export type RingButton = (typeof RING_BUTTONS)[number];

export type AlarmEvent =
  /** `check`: a timer, the system or the traveller woke the app. */
  | { type: 'check' | 'fenceEntry' | 'cancel' | 'renew' | RingButton }
  | { type: 'fixes'; fixes: Fix[] }
  /** One that is not fresh is the best to be had for now, and is asked for again. */
  | { type: 'report'; report: RunReport | null; isFresh: boolean }
  | { type: 'readiness'; missing: ReadinessItem[]; isBlocked: boolean };

/** `blocked`: tracking could not restart. A readiness item: it has been lost. */
export type AlarmNotice = 'expiring' | 'expired' | 'blocked' | ReadinessItem;

export interface Decision {
  /** The active alarm from now on: the very same object if nothing has changed. */
  alarm: Alarm | null;
  ended?: Alarm;
  notices?: AlarmNotice[];
  wantsFreshFix?: boolean;
  wantsReport?: ReportNeed;
}

function ringIfDue(alarm: Alarm, nowMs: number): Alarm {
  if (alarm.snoozedUntilMs !== null && nowMs >= alarm.snoozedUntilMs) {
    return ring(alarm, alarm.ringReason ?? 'time', nowMs);
  }
  if (isSuccessor(alarm) || sleepsUntilMs(alarm, nowMs)) return alarm;
  const change = alarm.watch.report?.change;
  const news = change && !keptWatchingAfter(alarm, change) ? change : reportedReason(alarm, nowMs);
  // A report that was on its way as the clock alarm rang says more than the clock can.
  const isRingingByTime = alarm.state === 'Ringing' && alarm.ringReason === 'time';
  if (news && (alarm.state === 'Armed' || isRingingByTime)) return ring(alarm, news, nowMs);
  const isDue = alarm.state === 'Armed' && nowMs >= clockAlarmAtMs(alarm);
  return isDue ? ring(alarm, 'time', nowMs) : alarm;
}

function snooze(alarm: Alarm, nowMs: number): Alarm {
  if (alarm.state !== 'Ringing') return alarm;
  return { ...alarm, state: 'Snoozed', snoozedUntilMs: nowMs + snoozeLengthMs(alarm, nowMs) };
}

function keepWatching(alarm: Alarm, nowMs: number): Alarm {
  const { ringReason, watch } = alarm;
  if (!ringReason || !ringButtons(alarm, nowMs).includes('keepWatching')) return alarm;
  return withWatch(rearm(alarm), {
    heard: [...new Set([...watch.heard, ringReason])],
    quietUntilMs: ringReason === 'time' && lacksFix(alarm, nowMs) ? secondRingAtMs(alarm) : null,
  });
}

function noteReadiness(alarm: Alarm, missing: ReadinessItem[], isBlocked: boolean): Decision {
  const known = alarm.watch;
  if (known.missing?.join() === missing.join() && known.isBlocked === isBlocked) return { alarm };
  const lost = missing.filter((item) => known.missing?.includes(item) === false);
  const notices: AlarmNotice[] =
    isBlocked && !known.isBlocked && lost.length === 0 ? ['blocked'] : lost;
  // Whoever has dismissed their alarm is free to switch things off.
  return {
    alarm: withWatch(alarm, { missing, isBlocked }),
    notices: isSuccessor(alarm) ? [] : notices,
  };
}

function applySighting(alarm: Alarm, sighting: Decision & { alarm: Alarm }, nowMs: number) {
  if (!usesLocation(alarm)) return { alarm };
  return isSuccessor(alarm)
    ? { ...sighting, alarm: followSuccessor(alarm, sighting.alarm, nowMs) }
    : sighting;
}

function applyEvent(alarm: Alarm, event: AlarmEvent, nowMs: number): Decision {
  // Location may be off all week. Whatever is still missing on the day is announced then.
  if (sleepsUntilMs(alarm, nowMs)) return noteReadiness(alarm, [], false);
  switch (event.type) {
    case 'fixes':
      return applySighting(alarm, applyFixes(alarm, event.fixes, nowMs), nowMs);
    case 'fenceEntry':
      return applySighting(alarm, applyFenceEntry(alarm, nowMs), nowMs);
    case 'report':
      return { alarm: applyReport(alarm, event.report, event.isFresh, nowMs) };
    case 'readiness':
      return noteReadiness(alarm, event.missing, event.isBlocked);
    case 'renew':
      return { alarm: renew(alarm, nowMs) };
    // The system may have sounded a ring while the app was dead.
    case 'snooze':
      return { alarm: snooze(ringIfDue(alarm, nowMs), nowMs) };
    case 'keepWatching':
      return { alarm: keepWatching(ringIfDue(alarm, nowMs), nowMs) };
    default:
      return { alarm, wantsFreshFix: alarm.state === 'Armed' && isBlind(alarm, nowMs) };
  }
}

/** What time alone brings about, whatever the event was. */
function applyTime(decision: Decision, nowMs: number): Decision {
  if (!decision.alarm) return decision;
  let alarm = ringIfDue(decision.alarm, nowMs);
  const notices = [...(decision.notices ?? [])];
  if (nowMs >= (expiryWarningAtMs(alarm) ?? Infinity)) {
    alarm = withWatch(alarm, { isExpiryAnnounced: true });
    notices.push('expiring');
  }
  const wantsReport = reportNeed(alarm, nowMs) ?? undefined;
  // It counts as failed until it is answered, in case the process dies meanwhile.
  const asked = { reportAskedAtMs: nowMs, reportTries: alarm.watch.reportTries + 1 };
  return {
    ...decision,
    alarm: wantsReport ? withWatch(alarm, asked) : alarm,
    notices,
    wantsReport,
  };
}

/** Every transition of an active alarm. `newId` names an alarm that takes over from it. */
export function decide(
  stored: Alarm,
  event: AlarmEvent,
  nowMs: number,
  newId: () => string,
): Decision {
  if (isSuccessor(stored)) {
    // The dismissed alarm is the one that is listed.
    if (event.type === 'cancel' || nowMs >= successorEndsAtMs(stored)) return { alarm: null };
  } else if (event.type === 'dismiss') {
    const rung = ringIfDue(stored, nowMs);
    return { alarm: successorOf(rung, newId(), nowMs), ended: endAlarm(rung, 'dismissed', nowMs) };
  } else if (event.type === 'cancel') {
    return { alarm: null, ended: endAlarm(stored, 'cancelled', nowMs) };
  }

  if (nowMs >= expiresAtMs(stored)) {
    if (!isJourneyOn(stored, nowMs)) {
      return { alarm: null, ended: endAlarm(stored, 'expired', nowMs), notices: ['expired'] };
    }
    return {
      ...decide({ ...renew(stored, nowMs), id: newId() }, event, nowMs, newId),
      ended: endAlarm(stored, 'continued', nowMs),
    };
  }
  return applyTime(applyEvent(stored, event, nowMs), nowMs);
}
