import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function BoardScreen({ navigation }: ScreenProps<'Board'>) {
  return <Screen title={useWording().t('title_board')} onBack={navigation.goBack} />;
}
