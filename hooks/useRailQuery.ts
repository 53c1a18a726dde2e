import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { RailError } from '@/src/api/client';
import { savedOrFetched, type RailQuery } from '@/src/api/query';
import type { Provenance } from '@/src/domain/records/reply';
import { showToast } from '@/src/stores/toast';
import { useIsOnline } from './useIsOnline';
import { useWording } from './useWording';

/** Brief, so that sample data goes as soon as the proxy has a key. */
const SAMPLE_FRESH_MS = 5_000;

export interface RailResult<T> {
  /** The newest answer: the saved copy until the proxy's arrives, and kept through a failure. */
  data: T | null;
  error: RailError | null;
  isOffline: boolean;
  /** The saved copy is still being read. */
  isRestoring: boolean;
  isFetching: boolean;
  /** A refresh that the traveller asked for is under way. */
  isRefreshing: boolean;
  refresh: () => void;
}

interface Options<T> {
  /** Polls while the screen is in view and the app in the foreground. */
  pollMs?: number | ((data: T | undefined) => number | false);
  /** Supporting data: a failure raises no toast. */
  isQuiet?: boolean;
  /** Nobody asked for even the first load, so the proxy may put others before it. */
  isAutomatic?: boolean;
}

/** The one way that screens load data. Pass null until there is something to ask. */
export function useRailQuery<T extends Provenance>(
  query: RailQuery<T> | null,
  { pollMs, isQuiet = false, isAutomatic = false }: Options<T> = {},
): RailResult<T> {
  const { t } = useWording();
  const isFocused = useIsFocused();
  const isOffline = !useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isAskedFor = useRef(false);
  const answeredKey = useRef<string>(null);

  async function load(asked: RailQuery<T>) {
    const isRepeat = answeredKey.current === asked.key;
    const answer = await (isAskedFor.current
      ? asked.fetch()
      : savedOrFetched(asked, { isAutomatic: isAutomatic || isRepeat }));
    answeredKey.current = asked.key;
    return answer;
  }

  const saved = useQuery({
    queryKey: ['saved', query?.key],
    queryFn: query ? () => query.readSaved() : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data, error, errorUpdatedAt, isFetching, refetch } = useQuery<T, RailError>({
    queryKey: ['fetched', query?.key],
    queryFn: query ? () => load(query) : skipToken,
    enabled: isFocused,
    staleTime: ({ state }) =>
      Math.min(query?.freshForMs ?? 0, state.data?.sample ? SAMPLE_FRESH_MS : Infinity),
    refetchInterval({ state }) {
      if (!state.data && state.error?.isFinal) return false;
      return typeof pollMs === 'function' ? pollMs(state.data) : pollMs;
    },
  });

  const hasQuery = query !== null;
  const refresh = useCallback(() => {
    if (!hasQuery) return;
    isAskedFor.current = true;
    setIsRefreshing(true);
    void refetch().finally(() => {
      isAskedFor.current = false;
      setIsRefreshing(false);
    });
  }, [hasQuery, refetch]);

  const hasFailed = error ? error.kind === 'unavailable' : data?.stale === true;
  const needsToast = hasFailed && isFocused && !isFetching && !isOffline && !isQuiet;
  useEffect(() => {
    if (needsToast)
      return showToast({
        message: t('load_failed'),
        action: { label: t('retry'), onPress: refresh },
      });
  }, [needsToast, errorUpdatedAt, refresh, t]);

  return {
    data: data ?? saved.data ?? null,
    error,
    isOffline,
    isRestoring: saved.isLoading,
    isFetching,
    isRefreshing,
    refresh,
  };
}
