import { useCallback } from 'react';
import { useStore } from 'zustand';
import { stationNameIn } from '@/src/domain/stations/catalogue';
import { stationsStore } from '@/src/stores/stations';
import { useWording } from './useWording';

/** Names a station in the traveller's language. `fallbackName` is a reply's name for it. */
export function useStationName() {
  const lists = useStore(stationsStore);
  const { language } = useWording();
  return useCallback(
    (code: string, fallbackName?: string | null) =>
      stationNameIn(lists, code, language, fallbackName),
    [lists, language],
  );
}
