import { usesLocation, type Alarm } from '@/src/domain/alarm/alarm';
import { clockAlarmAtMs } from '@/src/domain/alarm/clock';
import { estimateAlarm } from '@/src/domain/alarm/estimate';
import { reportedPlace, runWarning } from '@/src/domain/alarm/report';
import { isBlind } from '@/src/domain/alarm/sampling';
import { sleepsUntilMs } from '@/src/domain/alarm/sleep';
import { HOUR_MS, SECOND_MS } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

/** A time this near needs no date, even across midnight. */
const SAME_NIGHT_MS = 12 * HOUR_MS;

const timeOf = (atMs: number, nowMs: number, { time, moment }: Wording) =>
  Math.abs(atMs - nowMs) < SAME_NIGHT_MS ? time(atMs) : moment(atMs, nowMs);

/** `1:05` */
function countdown(leftMs: number) {
  const seconds = Math.max(Math.floor(leftMs / SECOND_MS), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function promiseOf(alarm: Alarm, nowMs: number, wording: Wording) {
  const { t, km } = wording;
  const distance = km(alarm.triggerKm);
  if (runWarning(alarm)) {
    return t(usesLocation(alarm) ? 'alarm_rings_anyway' : 'alarm_rings_unsure', { distance });
  }
  if (!usesLocation(alarm) && !reportedPlace(alarm)) {
    return t('alarm_rings_by_time', { time: timeOf(clockAlarmAtMs(alarm), nowMs, wording) });
  }
  const { timing } = estimateAlarm(alarm, nowMs);
  const key = alarm.isMeeting ? 'alarm_rings_meeting' : 'alarm_rings_before';
  if (!timing) return t(key, { distance });
  const promise = t(`${key}_at`, { distance, time: timeOf(timing.ringsAtMs, nowMs, wording) });
  return timing.basis === 'timetable' ? t('alarm_rings_timetabled', { promise }) : promise;
}

interface StatusWords {
  /** When it will ring. */
  promise: string;
  /** What it is doing meanwhile. */
  status: string;
  /** Set when it is asleep, or the phone has lost its location. */
  caution?: string;
}

/** How an alarm that is on is doing, for the Alarm tab and the lock screen. */
export function statusWords(alarm: Alarm, nowMs: number, wording: Wording): StatusWords {
  const { t, ago } = wording;
  if (alarm.snoozedUntilMs !== null) {
    return {
      promise: t('alarm_rings_again', { countdown: countdown(alarm.snoozedUntilMs - nowMs) }),
      status: t(usesLocation(alarm) ? 'alarm_rings_again_detail' : 'alarm_no_location_used'),
    };
  }
  const at = (atMs: number) => ({ time: timeOf(atMs, nowMs, wording) });
  const promise = promiseOf(alarm, nowMs, wording);
  const wakesAtMs = sleepsUntilMs(alarm, nowMs);
  if (wakesAtMs) {
    const caution = t('alarm_sleeps_title', at(wakesAtMs));
    return { promise, caution, status: t('alarm_sleeps_detail') };
  }

  const seen = reportedPlace(alarm);
  const byReport = seen && t('alarm_by_report', at(seen.atMs));
  if (!usesLocation(alarm)) return { promise, status: byReport ?? t('alarm_by_timetable') };

  const { lastFix } = alarm.watch;
  if (isBlind(alarm, nowMs)) {
    return {
      promise,
      caution: lastFix ? t('alarm_blind_since', at(lastFix.atMs)) : t('alarm_blind_ever'),
      status: byReport ?? t('alarm_blind_detail', at(clockAlarmAtMs(alarm))),
    };
  }
  return {
    promise,
    status: lastFix ? t('alarm_checked', { ago: ago(lastFix.atMs, nowMs) }) : t('alarm_searching'),
  };
}
