import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { Badge } from '@/components/ui/Badge';
import { useWording } from '@/hooks/useWording';

export function AlarmBadge({ triggerKm }: { triggerKm: number | null }) {
  const { t, km } = useWording();
  if (triggerKm === null) return null;
  const label = t('live_alarm_at', { distance: km(triggerKm) });
  return <Badge status="good" icon={AlarmClock} label={label} />;
}
