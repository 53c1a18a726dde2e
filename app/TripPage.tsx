import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { TripView } from '@/components/pnr/TripView';
import { useTripNavigation } from './useTripNavigation';

export function TripPage(props: Omit<ComponentProps<typeof TripView>, 'onBack' | 'onOpen'>) {
  const { goBack } = useNavigation();
  const { open, runQuestion } = useTripNavigation();
  return (
    <>
      <TripView key={props.trip.id} {...props} onBack={goBack} onOpen={open} />
      {runQuestion}
    </>
  );
}
