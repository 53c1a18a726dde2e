import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function PnrScreen({ navigation }: ScreenProps<'Pnr'>) {
  return <Screen title={useWording().t('title_pnr')} onBack={navigation.goBack} />;
}
