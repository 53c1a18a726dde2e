import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { refreshDirectory } from '@/src/queries/directory';
import { stationsStore } from '@/src/stores/stations';
import { useIsOnline } from './useIsOnline';
import { useIsSampleWorld } from './useService';

/** Brings the provider's names in once a search needs them, and redraws when they arrive. */
export function useDirectory(isNeeded = true) {
  const lists = useStore(stationsStore);
  const isOnline = useIsOnline();
  const isSampleWorld = useIsSampleWorld();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    if (isNeeded) void refreshDirectory().then(() => setIsSettled(true));
  }, [isNeeded, isOnline, isSampleWorld]);
  return { lists, isLoading: isNeeded && !isSettled };
}
