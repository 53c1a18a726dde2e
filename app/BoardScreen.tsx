import { useCallback } from 'react';
import { BoardSearch } from '@/components/board/BoardSearch';
import { BoardView } from '@/components/board/BoardView';
import { journeyParams, type Journey } from '@/src/domain/run/journey';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { stationsNamedInLink } from '@/src/stores/linkedStations';
import type { ScreenProps } from './routes';

/** Null where the link holds a place's name, or nothing that could be a code. */
const linkedCode = (text: unknown) =>
  (stationsNamedInLink(text).length === 0 && currentStationInput.safeParse(text).data) || null;

export function BoardScreen({ navigation, route: { params = {} } }: ScreenProps<'Board'>) {
  const stationCode = linkedCode(params.station);
  const toCode = linkedCode(params.to);
  const openJourney = useCallback(
    (journey: Journey) => navigation.navigate('Live', journeyParams(journey)),
    [navigation],
  );

  if (!stationCode || (params.to && !toCode)) {
    const field = stationCode ? 'to' : 'station';
    return (
      <BoardSearch
        key={params[field]}
        isForDestination={field === 'to'}
        linkedText={params[field]}
        onPick={(code) => navigation.push('Board', { ...params, [field]: code })}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <BoardView
      key={stationCode}
      stationCode={stationCode}
      toCode={toCode === stationCode ? null : toCode}
      onChange={navigation.setParams}
      onOpenJourney={openJourney}
      onOpenTrains={(to) => navigation.navigate('Trains', { from: stationCode, to })}
      onBack={navigation.goBack}
    />
  );
}
