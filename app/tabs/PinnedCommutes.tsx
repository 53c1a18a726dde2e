import { useStore } from 'zustand';
import { CommuteCard } from '@/components/trains/CommuteCard';
import { runParams } from '@/src/domain/between/links';
import { commuteId, commutesStore } from '@/src/stores/commutes';
import { useHomeNavigation } from './useHomeNavigation';

export function PinnedCommutes() {
  const { navigation } = useHomeNavigation();
  return useStore(commutesStore).commutes.map((commute) => (
    <CommuteCard
      key={commuteId(commute)}
      commute={commute}
      onOpenList={() => navigation.navigate('Trains', { ...commute })}
      onOpenLive={(timed) => navigation.navigate('Live', runParams(timed))}
    />
  ));
}
