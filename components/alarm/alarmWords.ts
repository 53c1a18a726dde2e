import type { Alarm } from '@/src/domain/alarm/alarm';
import { istDate } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

export const trainLabel = ({ trainNumber, trainName }: Alarm) =>
  [trainNumber, trainName].filter(Boolean).join(' · ');

export function howItEnded(
  { firedAt, endedAt, createdAt, endReason }: Alarm,
  { t, time, dayMonth }: Wording,
) {
  const date = dayMonth(istDate(Date.parse(firedAt ?? endedAt ?? createdAt)));
  if (firedAt) return t('alarm_past_rang', { date, time: time(firedAt) });
  const ending = endReason === 'expired' || endReason === 'replaced' ? endReason : 'deleted';
  return t(`alarm_past_${ending}`, { date });
}
