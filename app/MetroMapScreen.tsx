import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function MetroMapScreen({ navigation }: ScreenProps<'MetroMap'>) {
  return <Screen title={useWording().t('title_metro')} onBack={navigation.goBack} />;
}
