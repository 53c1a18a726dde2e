import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '@/components/ui/Badge';
import { useAlarmAtRisk } from '@/hooks/useAlarmAtRisk';
import { useWording } from '@/hooks/useWording';

/** Says that the alarm is on. It is green only for as long as the phone can keep that promise. */
export function AlarmBadge({ label }: { label: string }) {
  const { t } = useWording();
  return useAlarmAtRisk() ? (
    <Badge status="bad" icon={TriangleAlert} label={t('alarm_may_not_ring')} />
  ) : (
    <Badge status="good" icon={AlarmClock} label={label} />
  );
}
