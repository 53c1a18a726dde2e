import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { SeatForm } from '@/components/seats/SeatForm';
import { SeatResults } from '@/components/seats/SeatResults';
import { useSeatGrid } from '@/components/seats/useSeatGrid';
import { useNow } from '@/hooks/useNow';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useSchedule } from '@/hooks/useSchedule';
import { chosenJourney, readChoices, type SeatChoices } from '@/src/domain/seats/choices';
import { istDate } from '@/src/domain/time';
import type { ScreenProps } from './routes';

export function SeatsScreen({ navigation, route }: ScreenProps<'Seats'>) {
  const nowMs = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const today = istDate(nowMs);
  const [openedOn] = useState(today);
  const linked = readChoices(route.params, today);
  // A grid that is open at midnight moves on with the day, where a link to the past gets an error.
  const isOvertaken = linked.date >= openedOn && linked.date < today;
  const choices = isOvertaken ? { ...linked, date: today } : linked;
  const asked = route.params?.date ? chosenJourney(choices, today) : null;

  // The stops are checked before seats are asked for, so until they come their state is the
  // screen's. Offline there is nothing to wait for, and a saved grid can be shown.
  const trainNumber = asked?.trainNumber ?? null;
  const schedule = useSchedule(trainNumber, { isQuiet: true });
  const isAwaitingStops = !schedule.data && !schedule.isOffline;
  const awaited = useSchedule(isAwaitingStops ? trainNumber : null);

  const journey = asked && chosenJourney(choices, today, schedule.data?.stops);
  const grid = useSeatGrid(isAwaitingStops ? null : journey);
  useRememberSearch(grid.data && { kind: 'seats', params: choices }, grid.data?.train.name);
  // The phone's own Back leads from the form to the grid too.
  usePreventRemove(isEditing && journey !== null, () => setIsEditing(false));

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
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <SeatResults
      journey={journey}
      chosenClass={choices.class}
      schedule={schedule.data}
      result={isAwaitingStops ? { ...awaited, data: null, isMending: false } : grid}
      nowMs={nowMs}
      onChange={choose}
      onEdit={() => setIsEditing(true)}
      onBack={navigation.goBack}
    />
  );
}
