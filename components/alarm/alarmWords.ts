import type { Alarm } from '@/src/domain/alarm/alarm';
import { clockAlarmAtMs } from '@/src/domain/alarm/clock';
import { estimateAlarm } from '@/src/domain/alarm/estimate';
import { isBlind } from '@/src/domain/alarm/sampling';
import { HOUR_MS, istDate, SECOND_MS } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

/** A time this near needs no date, even across midnight. */
const SAME_NIGHT_MS = 12 * HOUR_MS;

export const trainLabel = ({ trainNumber, trainName }: Alarm) =>
  [trainNumber, trainName].filter(Boolean).join(' · ');

/** `1:05` */
function countdown(leftMs: number) {
  const seconds = Math.max(Math.floor(leftMs / SECOND_MS), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface ActiveWords {
  /** When it will ring. */
  promise: string;
  /** What it is doing meanwhile. */
  status: string;
  /** Set when it is asleep, or the phone has lost its location. */
  caution?: string;
}

export function activeWords(
  alarm: Alarm,
  nowMs: number,
  { t, km, time, moment, ago }: Wording,
): ActiveWords {
  if (alarm.snoozedUntilMs !== null) {
    return {
      promise: t('alarm_rings_again', { countdown: countdown(alarm.snoozedUntilMs - nowMs) }),
      status: t('alarm_rings_again_detail'),
    };
  }
  const { lastFix } = alarm.watch;
  const { timing, sleepsUntilMs } = estimateAlarm(alarm, nowMs);
  const at = (atMs: number) => ({
    time: Math.abs(atMs - nowMs) < SAME_NIGHT_MS ? time(atMs) : moment(atMs, nowMs),
  });
  const distance = km(alarm.triggerKm);
  const promise = timing
    ? t('alarm_rings_before_at', { distance, ...at(timing.ringsAtMs) })
    : t('alarm_rings_before', { distance });

  if (sleepsUntilMs) {
    return {
      promise,
      caution: t('alarm_sleeps_title', at(sleepsUntilMs)),
      status: t('alarm_sleeps_detail'),
    };
  }
  if (isBlind(alarm, nowMs)) {
    return {
      promise,
      caution: lastFix ? t('alarm_blind_since', at(lastFix.atMs)) : t('alarm_blind_ever'),
      status: t('alarm_blind_detail', at(clockAlarmAtMs(alarm))),
    };
  }
  return {
    promise,
    status: lastFix ? t('alarm_checked', { ago: ago(lastFix.atMs, nowMs) }) : t('alarm_searching'),
  };
}

export function howItEnded(
  { firedAt, endedAt, createdAt, endReason }: Alarm,
  { t, time, dayMonth }: Wording,
) {
  const date = dayMonth(istDate(Date.parse(firedAt ?? endedAt ?? createdAt)));
  if (firedAt) return t('alarm_past_rang', { date, time: time(firedAt) });
  const ending = endReason === 'expired' || endReason === 'replaced' ? endReason : 'deleted';
  return t(`alarm_past_${ending}`, { date });
}
