import { BoardSearch } from '@/components/board/BoardSearch';
import { BoardView } from '@/components/board/BoardView';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import type { ScreenProps } from './routes';

export function BoardScreen({ navigation, route: { params = {} } }: ScreenProps<'Board'>) {
  const stationCode = currentStationInput.safeParse(params.station).data;
  if (!stationCode) {
    return (
      <BoardSearch
        key={params.station}
        linkedText={params.station}
        onPick={(station) => navigation.push('Board', { station })}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <BoardView
      key={stationCode}
      stationCode={stationCode}
      onOpenRun={({ trainNumber, startDate }) =>
        navigation.navigate('Live', { train: trainNumber, date: startDate })
      }
      onSearch={() => navigation.push('Board')}
      onBack={navigation.goBack}
    />
  );
}
