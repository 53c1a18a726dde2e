import { getPathFromState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { LiveSearch } from '@/components/live/LiveSearch';
import { RunView } from '@/components/live/RunView';
import { readJourneyLink, type JourneyParams } from '@/src/domain/run/link';
import { linking, type ScreenProps } from './routes';

function urlOf(params: JourneyParams) {
  const path = getPathFromState({ routes: [{ name: 'Live', params }] }, linking.config);
  return Platform.OS === 'web' ? location.origin + path : linking.prefixes[0] + path.slice(1);
}

export function LiveScreen({ navigation, route: { params = {} } }: ScreenProps<'Live'>) {
  const { link, hasBadDate } = readJourneyLink(params);

  if (!link.trainNumber || hasBadDate) {
    const stations = { from: params.from, to: params.to };
    return (
      <LiveSearch
        key={params.train}
        linked={{ train: params.train, date: link.startDate, hasBadDate }}
        onSearch={(asked) =>
          navigation.push('Live', { ...asked, ...(asked.train === link.trainNumber && stations) })
        }
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <RunView
      key={link.trainNumber}
      link={link}
      urlOf={urlOf}
      onChange={navigation.setParams}
      onSetAlarm={(alarm) => navigation.navigate('AlarmSetup', alarm)}
      onOpenAlarm={() => navigation.popTo('Tabs', { screen: 'Alarm' })}
      onOpenSchedule={(journey) => navigation.navigate('Schedule', journey)}
      onSearch={() => navigation.push('Live')}
      onBack={navigation.goBack}
    />
  );
}
