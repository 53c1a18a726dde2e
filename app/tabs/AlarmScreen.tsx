import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';

export function AlarmScreen() {
  return <Screen title={useWording().t('title_alarm')} />;
}
