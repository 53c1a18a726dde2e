import { useCallback, useState } from 'react';
import type { OpenTrain } from '@/components/trains/trainLinks';
import { TrainResults } from '@/components/trains/TrainResults';
import { TrainsForm } from '@/components/trains/TrainsForm';
import { useNow } from '@/hooks/useNow';
import { useTravelDate } from '@/hooks/useTravelDate';
import { NO_FILTERS, type TrainView } from '@/src/domain/between/filters';
import { runParams, seatParams } from '@/src/domain/between/links';
import { isSearchable, readSearch } from '@/src/domain/between/search';
import { istDate, wholeMinute } from '@/src/domain/time';
import { stationsNamedInLink } from '@/src/stores/linkedStations';
import type { ScreenProps } from './routes';
import { useSearchSteps } from './useSearchSteps';

export function TrainsScreen(props: ScreenProps<'Trains'>) {
  const {
    navigation,
    route: { params = {} },
  } = props;
  const nowMs = wholeMinute(useNow());
  const [view, setView] = useState<TrainView>({ filters: NO_FILTERS, order: 'departure' });
  const linked = readSearch(params, nowMs, stationsNamedInLink);
  const search = { ...linked, date: useTravelDate(linked.date, istDate(nowMs)) };
  const hasAnswer = isSearchable(search, nowMs);
  const { isEditing, edit, submit } = useSearchSteps(props, hasAnswer);

  const { classCode } = view.filters;
  const openTrain = useCallback<OpenTrain>(
    (screen, timed) =>
      navigation.navigate(
        screen,
        screen === 'Seats' ? seatParams(timed, classCode) : runParams(timed),
      ),
    [navigation, classCode],
  );

  if (isEditing || !hasAnswer) {
    return (
      <TrainsForm
        key={JSON.stringify(params)}
        initial={search}
        link={params}
        nowMs={nowMs}
        onSearch={submit}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <TrainResults
      search={search}
      view={view}
      nowMs={nowMs}
      onChange={navigation.setParams}
      onView={(change) => setView({ ...view, ...change })}
      onEdit={edit}
      onOpenTrain={openTrain}
      onCompareSeats={(chosenClass, numbers) =>
        navigation.navigate('SeatsAcross', {
          ...search,
          class: chosenClass,
          trains: numbers.join(),
        })
      }
      onBack={navigation.goBack}
    />
  );
}
