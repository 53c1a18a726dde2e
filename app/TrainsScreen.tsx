import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function TrainsScreen({ navigation }: ScreenProps<'Trains'>) {
  return <Screen title={useWording().t('title_trains')} onBack={navigation.goBack} />;
}
