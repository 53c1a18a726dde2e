import type { StopRow } from '@/src/domain/live/timeline';
import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import type { Platform } from '@/src/domain/run/platforms';
import { DAY_MS, MINUTE_MS } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Nobody counts in hours beyond a few days. */
export function longDuration(totalMin: number, { t, duration }: Wording) {
  const days = (totalMin * MINUTE_MS) / DAY_MS;
  return days < 3 ? duration(totalMin) : t('duration_days', { count: Math.round(days) });
}

/** A platform is certain only once the train has been reported at it. */
export const isPlatformExpected = (live: LiveStatus, stop: LiveStop) =>
  stop.progress === 'ahead' || !live.isTracked || live.runState === 'notStarted';

export function platformWords(
  live: LiveStatus,
  stop: LiveStop,
  known: Platform | undefined,
  { t }: Wording,
) {
  if (!known) return t('live_platform_unknown');
  const { number: platform, former, isUsual } = known;
  if (former !== null) return t('live_platform_changed', { platform, former });
  const reportedKey = isPlatformExpected(live, stop) ? 'live_platform_expected' : 'platform_number';
  return t(isUsual ? 'live_platform_usual' : reportedKey, { platform });
}

export function stopOutcome(
  { stop, time, isDeparture }: StopRow,
  isTracked: boolean,
  { t, delay, duration }: Wording,
) {
  if (stop.progress === 'skipped') return t('live_skipped');
  const isStanding = isTracked && stop.progress === 'here' && !isDeparture;
  if (isStanding && time?.basis !== 'actual') return t('live_standing');
  if (time && time.basis !== 'timetable') {
    const happened = isDeparture ? 'live_departed' : 'live_arrived';
    const event = t(time.basis === 'actual' ? happened : 'live_expected');
    if (time.delayMin === null) return event;
    return t('live_outcome', { event, delay: delay(time.delayMin).toLowerCase() });
  }
  if (stop.progress === 'passed' && isTracked) return t('live_unreported');
  return stop.haltMin > 0 && t('live_halts', { duration: duration(stop.haltMin) });
}
