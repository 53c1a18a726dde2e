import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';

export function MetroScreen() {
  return <Screen title={useWording().t('title_metro')} />;
}
