import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function SeatsScreen({ navigation }: ScreenProps<'Seats'>) {
  return <Screen title={useWording().t('title_seats')} onBack={navigation.goBack} />;
}
