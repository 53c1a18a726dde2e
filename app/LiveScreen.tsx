import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function LiveScreen({ navigation }: ScreenProps<'Live'>) {
  return <Screen title={useWording().t('title_live')} onBack={navigation.goBack} />;
}
