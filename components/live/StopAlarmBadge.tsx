import { AlarmBadge } from '@/components/shared/AlarmBadge';
import { useWording } from '@/hooks/useWording';

export function StopAlarmBadge({ triggerKm }: { triggerKm: number | null }) {
  const { t, km } = useWording();
  if (triggerKm === null) return null;
  return <AlarmBadge label={t('live_alarm_at', { distance: km(triggerKm) })} />;
}
