import { useState } from 'react';
import { TrainResults } from '@/components/trains/TrainResults';
import { TrainsForm } from '@/components/trains/TrainsForm';
import { useNow } from '@/hooks/useNow';
import { isSearchable, readSearch } from '@/src/domain/between/search';
import type { BetweenSearch } from '@/src/domain/records/between';
import { MINUTE_MS } from '@/src/domain/time';
import type { ScreenProps } from './routes';

export function TrainsScreen({ navigation, route: { params = {} } }: ScreenProps<'Trains'>) {
  const nowMs = useNow(MINUTE_MS);
  const [isEditing, setIsEditing] = useState(false);
  const search = readSearch(params, nowMs);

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
        onBack={isEditing ? () => setIsEditing(false) : navigation.goBack}
      />
    );
  }
  return (
    <TrainResults
      search={search}
      onChange={ask}
      onEdit={() => setIsEditing(true)}
      onOpenSchedule={(train) => navigation.navigate('Schedule', { train })}
      onOpenSeats={(journey) => navigation.navigate('Seats', journey)}
      onBack={navigation.goBack}
    />
  );
}
