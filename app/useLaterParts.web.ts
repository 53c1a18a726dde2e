import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LaterPartsLoad } from './laterParts';
import { useStartUpStage } from './startUp';

const store = createStore<LaterPartsLoad>(() => ({ parts: null }));

function load() {
  if (store.getState().parts) return;
  import('./laterParts').then(
    ({ laterParts }) => store.setState({ parts: laterParts }),
    () => store.setState({ retry: load }),
  );
}

/** In a browser they are a second script, which runs once all of Home is drawn. */
export function useLaterParts() {
  const isOnline = useIsOnline();
  const isLoaded = useStartUpStage() === 'loaded';
  useEffect(() => {
    if (isLoaded) requestAnimationFrame(load);
  }, [isLoaded, isOnline]);
  return useStore(store);
}
