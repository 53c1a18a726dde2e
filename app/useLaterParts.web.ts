import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LaterPartsLoad } from './laterParts';

const store = createStore<LaterPartsLoad>(() => ({ parts: null }));

function load() {
  if (store.getState().parts) return;
  import('./laterParts').then(
    ({ laterParts }) => store.setState({ parts: laterParts }),
    () => store.setState({ retry: load }),
  );
}

/** In a browser they are a second script, which runs once the first frame is out. */
export function useLaterParts() {
  const isOnline = useIsOnline();
  useEffect(() => void requestAnimationFrame(load), [isOnline]);
  return useStore(store);
}
