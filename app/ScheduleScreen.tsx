import { ScheduleSearch } from '@/components/schedule/ScheduleSearch';
import { ScheduleView } from '@/components/schedule/ScheduleView';
import { trainNumberInput } from '@/src/domain/inputs';
import type { ScreenProps } from './routes';

export function ScheduleScreen({ navigation, route: { params = {} } }: ScreenProps<'Schedule'>) {
  const train = trainNumberInput.safeParse(params.train).data;
  if (!train) {
    return (
      <ScheduleSearch
        key={params.train}
        linkedText={params.train}
        onPick={(picked) => navigation.push('Schedule', { train: picked })}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ScheduleView
      key={train}
      trainNumber={train}
      onOpenLive={(date) => navigation.navigate('Live', { train, ...(date && { date }) })}
      onSearch={() => navigation.push('Schedule')}
      onBack={navigation.goBack}
    />
  );
}
