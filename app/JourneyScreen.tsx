import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useWording } from '@/hooks/useWording';
import { ticketQuery } from '@/src/queries/ticketQuery';
import { tripsOnRide, tripsStore } from '@/src/stores/trips';
import type { ScreenProps } from './routes';
import { TripPage } from './TripPage';

/** A saved journey, named by its ride, so that a link or a notice can open it without its PNR. */
export function JourneyScreen({ navigation, route }: ScreenProps<'Journey'>) {
  const { t } = useWording();
  const saved = useStore(tripsStore, () => tripsOnRide(route.params.ride)[0]);
  // One that is removed here stays on show, so that it can be saved again.
  const [trip, setTrip] = useState(saved);
  if (saved && saved !== trip) setTrip(saved);
  const result = useRailQuery(saved?.ticket ? ticketQuery(saved.id) : null);

  if (!trip) {
    return (
      <Screen title={t('trip_title')} onBack={navigation.goBack}>
        <EmptyState icon={SearchX} title={t('trip_missing')} hint={t('trip_missing_hint')} />
      </Screen>
    );
  }
  return <TripPage trip={trip} result={result} onCheckPnr={() => navigation.navigate('Pnr')} />;
}
