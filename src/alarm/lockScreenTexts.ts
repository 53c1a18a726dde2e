import type { LockedTexts, WatchingStatus } from '@/src/device/alarm/types';
import { isSuccessor, type Alarm } from '@/src/domain/alarm/alarm';
import { alarmProgress, type AlarmProgress } from '@/src/domain/alarm/progress';
import { runWarning } from '@/src/domain/alarm/report';
import { wordingStore } from '@/src/stores/wording';
import type { Wording } from '@/src/wording/wording';
import { statusWords } from './statusWords';
import { destinationName } from './texts';

function titleOf(station: string, way: AlarmProgress | null, { t, km, duration }: Wording) {
  if (!way) return t('ring_watching_title', { station });
  const values = { station, distance: km(way.leftKm) };
  return way.minutesLeft === null
    ? t('ring_watching_left', values)
    : t('ring_watching_left_timed', { ...values, duration: duration(way.minutesLeft) });
}

function bodyOf(alarm: Alarm, station: string, nowMs: number, wording: Wording) {
  const { t, time } = wording;
  if (alarm.state === 'Ringing') return t('alarm_state_ringing');
  // A countdown would stand still here.
  if (alarm.snoozedUntilMs) return t('ring_watching_snoozed', { time: time(alarm.snoozedUntilMs) });
  const warning = runWarning(alarm);
  if (warning) {
    return t(warning === 'reached' ? 'alarm_reached_title' : 'alarm_changed_title', { station });
  }
  const { promise, status, caution } = statusWords(alarm, nowMs, wording);
  return caution ? `${caution} · ${status}` : promise;
}

/** What Android shows on the lock screen while the alarm watches. */
export function watchingStatus(alarm: Alarm, nowMs: number): WatchingStatus {
  const wording = wordingStore.getState();
  const { t } = wording;
  const station = destinationName(alarm, wording.language);
  const about = { journeyId: alarm.journeyId, channelName: t('ring_channel_progress') };
  if (isSuccessor(alarm)) {
    return {
      ...about,
      title: t('alarm_successor_title', { station }),
      body: t('alarm_successor_detail'),
      progress: null,
      buttons: [{ id: 'cancel', label: t('alarm_successor_stop') }],
    };
  }
  const way = alarmProgress(alarm, nowMs);
  return {
    ...about,
    title: titleOf(station, way, wording),
    body: bodyOf(alarm, station, nowMs, wording),
    progress: way && { percent: Math.round(way.fraction * 100), seenAtMs: way.seenAtMs },
    buttons: [],
  };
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
