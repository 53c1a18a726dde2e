import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  return <Screen title={useWording().t('title_schedule')} onBack={navigation.goBack} />;
}
