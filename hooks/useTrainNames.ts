import { useMemo } from 'react';
import { useStore } from 'zustand';
import { recentsStore } from '@/src/stores/recents';
import { stationsStore } from '@/src/stores/stations';
import { findTrain, searchTrains, type NamedTrain } from '@/src/stores/trainNames';
import { useTimetable } from './useTimetable';

/** Names trains from the provider's directory, the timetable and recent searches. */
export function useTrainNames() {
  const listed = useStore(stationsStore, (lists) => lists.trains);
  const timetable = useTimetable();
  const { recents } = useStore(recentsStore);
  return useMemo(() => {
    const sources = { listed, timetable };
    function lastSearched(number: string): NamedTrain | null {
      const name = recents.find(
        (each) => each.trainName && each.params.train === number,
      )?.trainName;
      return name ? { number, name, ends: [] } : null;
    }
    return {
      canSearch: listed.rows !== '' || timetable !== null,
      find: (number: string) => findTrain(sources, number) ?? lastSearched(number),
      search: (text: string) => searchTrains(sources, text),
    };
  }, [listed, timetable, recents]);
}
