import { useState } from 'react';
import { SeatForm } from '@/components/seats/SeatForm';
import { SeatResults } from '@/components/seats/SeatResults';
import { useNow } from '@/hooks/useNow';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useSchedule } from '@/hooks/useSchedule';
import { seatGridQuery } from '@/src/api/seatQueries';
import { chosenJourney, readChoices, type SeatChoices } from '@/src/domain/seats/choices';
import { reloadAfterMs } from '@/src/domain/seats/grid';
import { istDate } from '@/src/domain/time';
import type { ScreenProps } from './routes';

export function SeatsScreen({ navigation, route }: ScreenProps<'Seats'>) {
  const nowMs = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const today = istDate(nowMs);
  const choices = readChoices(route.params, today);
  const asked = route.params?.date ? chosenJourney(choices, today) : null;

  // The stops are checked before seats are asked for, so until they come their state is the
  // screen's. Offline there is nothing to wait for, and a saved grid can be shown.
  const trainNumber = asked?.trainNumber ?? null;
  const schedule = useSchedule(trainNumber, { isQuiet: true });
  const isAwaitingStops = !schedule.data && !schedule.isOffline;
  const awaited = useSchedule(isAwaitingStops ? trainNumber : null);

  const journey = asked && chosenJourney(choices, today, schedule.data?.stops);
  const grid = useRailQuery(journey && !isAwaitingStops ? seatGridQuery(journey) : null, {
    pollMs: (shown) => reloadAfterMs(shown, Date.now()),
  });
  useRememberSearch(grid.data && { kind: 'seats', params: choices }, grid.data?.train.name);

  function choose(change: Partial<SeatChoices>) {
    navigation.setParams(change);
    setIsEditing(false);
  }

  if (!journey || isEditing) {
    return (
      <SeatForm
        key={JSON.stringify(route.params)}
        initial={choices}
        today={today}
        onSubmit={choose}
        onBack={journey ? () => setIsEditing(false) : navigation.goBack}
      />
    );
  }
  return (
    <SeatResults
      journey={journey}
      chosenClass={choices.class}
      schedule={schedule.data}
      result={isAwaitingStops ? { ...awaited, data: null } : grid}
      nowMs={nowMs}
      onChange={choose}
      onEdit={() => setIsEditing(true)}
      onBack={navigation.goBack}
    />
  );
}
