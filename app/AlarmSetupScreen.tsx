import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function AlarmSetupScreen({ navigation }: ScreenProps<'AlarmSetup'>) {
  return <Screen title={useWording().t('title_alarm')} onBack={navigation.goBack} />;
}
