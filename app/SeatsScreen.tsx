import { NoSeatService } from '@/components/seats/NoSeatService';
import { SeatForm } from '@/components/seats/SeatForm';
import { SeatResults } from '@/components/seats/SeatResults';
import { useSeatGrid } from '@/components/seats/useSeatGrid';
import { useNow } from '@/hooks/useNow';
import { useRememberSearch } from '@/hooks/useRememberSearch';
import { useSchedule } from '@/hooks/useSchedule';
import { useHasProvider } from '@/hooks/useService';
import { useTravelDate } from '@/hooks/useTravelDate';
import { chosenJourney, readChoices } from '@/src/domain/seats/choices';
import { istDate } from '@/src/domain/time';
import type { ScreenProps } from './routes';
import { useSearchSteps } from './useSearchSteps';

export function SeatsScreen(props: ScreenProps<'Seats'>) {
  const { navigation, route } = props;
  const nowMs = useNow();
  const today = istDate(nowMs);
  const linked = readChoices(route.params, today);
  const choices = { ...linked, date: useTravelDate(linked.date, today) };
  const asked = route.params?.date ? chosenJourney(choices, today) : null;

  // The stops are checked before seats are asked for, so until they come their state is the
  // screen's. If they cannot be had, the proxy checks them, and a saved grid can be shown.
  const schedule = useSchedule(asked?.trainNumber ?? null, {
    startDate: asked?.date,
    isQuiet: true,
  });
  const isAwaitingStops =
    !schedule.data && !schedule.isOffline && (schedule.error?.isFinal ?? true);

  const journey = asked && chosenJourney(choices, today, schedule.data);
  const grid = useSeatGrid(isAwaitingStops ? null : journey, today);
  useRememberSearch(grid.data && { kind: 'seats', params: choices }, grid.data?.train.name);
  const { isEditing, edit, submit } = useSearchSteps(props, journey !== null);

  if (!useHasProvider()) return <NoSeatService onBack={navigation.goBack} />;
  if (!journey || isEditing) {
    return (
      <SeatForm
        key={JSON.stringify(route.params)}
        initial={choices}
        today={today}
        onSubmit={submit}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <SeatResults
      journey={journey}
      chosenClass={choices.class}
      schedule={schedule.data}
      result={isAwaitingStops ? { ...schedule, data: null, willRetry: false } : grid}
      nowMs={nowMs}
      onChange={navigation.setParams}
      onEdit={edit}
      onBack={navigation.goBack}
    />
  );
}
