import { LiveSearch } from '@/components/live/LiveSearch';
import { RunView } from '@/components/live/RunView';
import { dateInput, trainNumberInput } from '@/src/domain/inputs';
import type { ScreenProps } from './routes';

export function LiveScreen({ navigation, route: { params = {} } }: ScreenProps<'Live'>) {
  const train = trainNumberInput.safeParse(params.train).data;
  const date = dateInput.safeParse(params.date).data ?? null;
  const hasBadDate = Boolean(params.date) && date === null;

  if (!train || hasBadDate) {
    return (
      <LiveSearch
        key={params.train}
        linked={{ train: params.train, date, hasBadDate }}
        onSearch={(asked) => navigation.push('Live', asked)}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <RunView
      key={train}
      trainNumber={train}
      date={date}
      onChooseDate={(startDate) => navigation.setParams({ date: startDate })}
      onSetAlarm={(alarm) => navigation.navigate('AlarmSetup', alarm)}
      onOpenAlarm={() => navigation.popTo('Tabs', { screen: 'Alarm' })}
      onOpenSchedule={() => navigation.navigate('Schedule', { train })}
      onSearch={() => navigation.push('Live')}
      onBack={navigation.goBack}
    />
  );
}
