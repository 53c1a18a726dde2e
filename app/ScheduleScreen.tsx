import { ScheduleSearch } from '@/components/schedule/ScheduleSearch';
import { ScheduleView } from '@/components/schedule/ScheduleView';
import { readJourneyLink } from '@/src/domain/run/link';
import type { ScreenProps } from './routes';

export function ScheduleScreen({ navigation, route: { params = {} } }: ScreenProps<'Schedule'>) {
  const { link, hasBadDate } = readJourneyLink(params);
  if (!link.trainNumber) {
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
      key={link.trainNumber}
      link={link}
      hasBadDate={hasBadDate}
      onChange={navigation.setParams}
      onOpenLive={(journey) => navigation.navigate('Live', journey)}
      onSearch={() => navigation.push('Schedule')}
      onBack={navigation.goBack}
    />
  );
}
