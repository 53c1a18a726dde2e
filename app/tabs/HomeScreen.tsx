import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';

export function HomeScreen() {
  return <Screen title={useWording().t('title_home')} />;
}
