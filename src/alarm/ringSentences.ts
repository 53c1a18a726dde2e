import { usesLocation, type Alarm } from '@/src/domain/alarm/alarm';
import { hasOnlyBundledTimes } from '@/src/domain/alarm/arrival';
import { secondRingAtMs } from '@/src/domain/alarm/clock';
import type { Ring } from '@/src/domain/alarm/plan';
import { kmToStation } from '@/src/domain/alarm/reach';
import { reportedPlace } from '@/src/domain/alarm/report';
import type { Wording } from '@/src/wording/wording';

/** The sentences that say why it is ringing and what to do, from what the alarm knows. */
export function ringSentences(alarm: Alarm, { reason, buttons }: Ring, { t, km, time }: Wording) {
  const { lastFix, report } = alarm.watch;
  const isFarOff = buttons[0] === 'keepWatching';
  const seen = reportedPlace(alarm);
  const reported = seen
    ? [t('ring_reported', { distance: km(seen.km), time: time(seen.atMs) })]
    : [];
  const check = alarm.isMeeting ? [] : [t('ring_check_place')];
  const found =
    alarm.firedAt && lastFix && lastFix.atMs >= Date.parse(alarm.firedAt)
      ? [t('ring_found', { distance: km(kmToStation(alarm, lastFix)) })]
      : null;
  const circle = { distance: km(alarm.triggerKm) };

  switch (reason) {
    case 'near':
      return [t('ring_within', circle), t('ring_get_ready')];
    case 'roughlyNear':
      return (isFarOff && found) || [t('ring_roughly_within', circle), t('ring_get_ready')];
    case 'passingBy':
      return [t('ring_far_by_route', circle)];
    case 'passed':
      return [t('ring_beyond'), ...check];
    case 'time': {
      if (found) return [t('ring_by_time'), ...found];
      const blind = lastFix ? t('ring_blind_since', { time: time(lastFix.atMs) }) : t('ring_blind');
      const dueAtMs = hasOnlyBundledTimes(alarm) && alarm.run?.dueAtMs;
      return [
        usesLocation(alarm) ? blind : t(isFarOff ? 'ring_by_time' : 'ring_could_be_in'),
        ...(dueAtMs ? [t('ring_due_by_timetable', { time: time(dueAtMs) })] : reported),
        ...(isFarOff && usesLocation(alarm) ? [t('ring_try_window')] : []),
        ...(isFarOff ? [t('ring_again_by', { time: time(secondRingAtMs(alarm)) })] : check),
      ];
    }
    case 'reportedNear':
      return found ?? [...reported, t('ring_get_ready')];
    case 'reportedAt':
    case 'reportedPassed':
      return found ?? [t('ring_reported_in', { time: time(report?.reachedAtMs ?? 0) }), ...check];
    case 'diverted':
      return [t('ring_is_diverted'), ...(alarm.isMeeting ? [] : [t('ring_ask_where')])];
    case 'endsShort':
      return [t('ring_is_cut_short'), ...(alarm.isMeeting ? [] : [t('ring_ask_how')])];
    case 'cancelled':
      return [t('ring_is_cancelled')];
  }
}
