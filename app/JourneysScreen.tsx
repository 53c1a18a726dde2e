import { JourneyList } from '@/components/home/JourneyList';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';
import { useTripNavigation } from './useTripNavigation';

export function JourneysScreen({ navigation }: ScreenProps<'Journeys'>) {
  return (
    <Screen title={useWording().t('trip_all')} onBack={navigation.goBack} scroll={false}>
      <JourneyList onOpen={useTripNavigation().openTrip} />
    </Screen>
  );
}
