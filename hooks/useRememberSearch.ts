import { useEffect, useEffectEvent } from 'react';
import type { Search } from '@/src/domain/records/search';
import { rememberSearch } from '@/src/stores/recents';
import { reportFailedSave } from './reportFailedSave';

/** Adds a search to Home's recent ones. Pass null until it has an answer. */
export function useRememberSearch(search: Search | null, trainName?: string) {
  const remember = useEffectEvent(
    () => search && rememberSearch(search, trainName).catch(reportFailedSave),
  );
  const identity = JSON.stringify(search);
  useEffect(() => void remember(), [identity]);
}
