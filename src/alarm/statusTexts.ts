import type { LockedTexts, WatchingStatus } from '@/src/device/alarm/types';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { clockAlarmAtMs } from '@/src/domain/alarm/clock';
import { alarmProgress } from '@/src/domain/alarm/progress';
import { isBlind } from '@/src/domain/alarm/sampling';
import { wordingStore } from '@/src/stores/wording';
import { destinationName } from './texts';

/** What Android shows on the lock screen while the alarm watches. */
export function watchingStatus(alarm: Alarm, nowMs: number): WatchingStatus {
  const { t, km, time, duration, language } = wordingStore.getState();
  const station = destinationName(alarm, language);
  const way = alarmProgress(alarm, nowMs);
  const status = {
    title: t('ring_watching_title', { station }),
    body: t('ring_watching_body', { distance: km(alarm.triggerKm) }),
    channelName: t('ring_channel_progress'),
    progress: null,
  };
  if (!way) return status;

  const { seenAtMs, minutesLeft } = way;
  const progress = { percent: Math.round(way.fraction * 100), seenAtMs };
  const distance = km(way.leftKm);
  if (way.source === 'phone' && isBlind(alarm, nowMs)) {
    const values = { distance, since: time(seenAtMs), time: time(clockAlarmAtMs(alarm)) };
    return { ...status, progress, body: t('ring_watching_blind', values) };
  }
  const title = minutesLeft
    ? t('ring_watching_left_timed', {
        station,
        distance,
        duration: duration(minutesLeft),
      })
    : t('ring_watching_left', { station, distance });
  return { ...status, progress, title };
}

export function lockedTexts(alarm: Alarm): LockedTexts {
  const { t, language } = wordingStore.getState();
  const values = { station: destinationName(alarm, language) };
  return {
    waiting: {
      title: t('ring_restarted_title'),
      body: t('ring_restarted_body', values),
      channelName: t('ring_channel_progress'),
    },
    ringing: { title: t('ring_locked_title', values), body: t('ring_locked_body') },
    unlockLabel: t('ring_locked_unlock'),
    snoozeLabel: t('ring_locked_snooze'),
  };
}
