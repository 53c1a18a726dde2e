import { istInstant } from '../time';
import {
  endAlarm,
  offersKeepWatching,
  ring,
  withWatch,
  type Alarm,
  type Fix,
  type ReadinessItem,
  type RunReport,
} from './alarm';
import { clockAlarmAtMs, quietUntilMs, snoozeLengthMs } from './clock';
import { expiresAtMs, isJourneyOn } from './expiry';
import { applyFenceEntry, applyFixes } from './fixes';
import { isBlind, wantsReport } from './plan';
import { sleepsUntilMs } from './run';

export const RING_BUTTONS = ['keepWatching', 'dismiss', 'snooze'] as const;
export type RingButton = (typeof RING_BUTTONS)[number];

export type AlarmEvent =
  /** `check`: a timer, the system or the traveller woke the app. */
  | { type: 'check' | 'fenceEntry' | 'cancel' | RingButton }
  | { type: 'fixes'; fixes: Fix[] }
  | { type: 'report'; report: RunReport }
  | { type: 'readiness'; missing: ReadinessItem[]; isBlocked: boolean };

/** `blocked`: tracking could not restart. A readiness item: it has been lost. */
export type AlarmNotice = 'expired' | 'blocked' | ReadinessItem;

export interface Decision {
  /** The active alarm from now on: the very same object if nothing has changed. */
  alarm: Alarm | null;
  ended?: Alarm;
  notices?: AlarmNotice[];
  wantsFreshFix?: boolean;
  wantsReport?: boolean;
}

function ringIfDue(alarm: Alarm, nowMs: number): Alarm {
  if (alarm.snoozedUntilMs !== null && nowMs >= alarm.snoozedUntilMs) {
    return ring(alarm, alarm.ringReason ?? 'time', nowMs);
  }
  if (alarm.state !== 'Armed' || sleepsUntilMs(alarm, nowMs)) return alarm;
  const change = alarm.watch.report?.change;
  if (change && !alarm.watch.heard.includes(change)) return ring(alarm, change, nowMs);
  return nowMs >= clockAlarmAtMs(alarm) ? ring(alarm, 'time', nowMs) : alarm;
}

function snooze(alarm: Alarm, nowMs: number): Alarm {
  if (alarm.state !== 'Ringing') return alarm;
  return { ...alarm, state: 'Snoozed', snoozedUntilMs: nowMs + snoozeLengthMs(alarm, nowMs) };
}

function keepWatching(alarm: Alarm, nowMs: number): Alarm {
  const { ringReason, watch } = alarm;
  if (!ringReason || !offersKeepWatching(ringReason)) return alarm;
  return withWatch(
    { ...alarm, state: 'Armed', firedAt: null, ringReason: null, snoozedUntilMs: null },
    { heard: [...new Set([...watch.heard, ringReason])], quietUntilMs: quietUntilMs(alarm, nowMs) },
  );
}

function noteReadiness(alarm: Alarm, missing: ReadinessItem[], isBlocked: boolean): Decision {
  const known = alarm.watch;
  if (known.missing?.join() === missing.join() && known.isBlocked === isBlocked) return { alarm };
  const lost = missing.filter((item) => known.missing?.includes(item) === false);
  return {
    alarm: withWatch(alarm, { missing, isBlocked }),
    notices: isBlocked && !known.isBlocked && lost.length === 0 ? ['blocked'] : lost,
  };
}

function applyEvent(alarm: Alarm, event: AlarmEvent, nowMs: number): Decision {
  // Location may be off all week. Whatever is still missing on the day is announced then.
  if (sleepsUntilMs(alarm, nowMs)) return noteReadiness(alarm, [], false);
  switch (event.type) {
    case 'fixes':
      return applyFixes(alarm, event.fixes, nowMs);
    case 'fenceEntry':
      return applyFenceEntry(alarm, nowMs);
    case 'report':
      return { alarm: withWatch(alarm, { report: event.report }) };
    case 'readiness':
      return noteReadiness(alarm, event.missing, event.isBlocked);
    // The system may have sounded a ring that the app, being dead, has not yet heard of.
    case 'snooze':
      return { alarm: snooze(ringIfDue(alarm, nowMs), nowMs) };
    case 'keepWatching':
      return { alarm: keepWatching(ringIfDue(alarm, nowMs), nowMs) };
    default:
      return { alarm, wantsFreshFix: alarm.state === 'Armed' && isBlind(alarm, nowMs) };
  }
}

/** Every transition of an active alarm. `newId` names the alarm that takes over at expiry. */
export function decide(
  stored: Alarm,
  event: AlarmEvent,
  nowMs: number,
  newId: () => string,
): Decision {
  if (event.type === 'dismiss') {
    return { alarm: null, ended: endAlarm(ringIfDue(stored, nowMs), 'dismissed', nowMs) };
  }
  if (event.type === 'cancel') return { alarm: null, ended: endAlarm(stored, 'cancelled', nowMs) };

  if (nowMs >= expiresAtMs(stored)) {
    if (!isJourneyOn(stored, nowMs)) {
      return { alarm: null, ended: endAlarm(stored, 'expired', nowMs), notices: ['expired'] };
    }
    const successor = { ...stored, id: newId(), createdAt: istInstant(nowMs) };
    return {
      ...decide(successor, event, nowMs, newId),
      ended: endAlarm(stored, 'continued', nowMs),
    };
  }

  const decision = applyEvent(stored, event, nowMs);
  const alarm = ringIfDue(decision.alarm ?? stored, nowMs);
  return wantsReport(alarm, nowMs)
    ? { ...decision, alarm: withWatch(alarm, { reportAskedAtMs: nowMs }), wantsReport: true }
    : { ...decision, alarm };
}
