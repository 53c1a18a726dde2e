import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { TrainResults } from '@/components/trains/TrainResults';
import { TrainsForm } from '@/components/trains/TrainsForm';
import { useNow } from '@/hooks/useNow';
import { NO_FILTERS, type TrainView } from '@/src/domain/between/filters';
import { isSearchable, readSearch } from '@/src/domain/between/search';
import type { BetweenSearch } from '@/src/domain/records/between';
import { MINUTE_MS } from '@/src/domain/time';
import type { ScreenProps } from './routes';

export function TrainsScreen({ navigation, route: { params = {} } }: ScreenProps<'Trains'>) {
  const nowMs = useNow(MINUTE_MS);
  const [isEditing, setIsEditing] = useState(false);
  const [view, setView] = useState<TrainView>({ filters: NO_FILTERS, order: 'departure' });
  const search = readSearch(params, nowMs);
  // The phone's own Back leads from the form to the list too.
  usePreventRemove(isEditing, () => setIsEditing(false));

  function ask(change: Partial<BetweenSearch>) {
    setIsEditing(false);
    navigation.setParams(change);
  }

  if (isEditing || !isSearchable(search, nowMs)) {
    return (
      <TrainsForm
        key={JSON.stringify(params)}
        initial={search}
        nowMs={nowMs}
        onSearch={ask}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <TrainResults
      search={search}
      view={view}
      onChange={ask}
      onView={(change) => setView({ ...view, ...change })}
      onEdit={() => setIsEditing(true)}
      onOpenSchedule={(train) => navigation.navigate('Schedule', { train })}
      onOpenSeats={(journey) => navigation.navigate('Seats', journey)}
      onBack={navigation.goBack}
    />
  );
}
