import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { RailError } from '@/src/api/client';
import { isTimetableEnough, savedOrFetched, type RailQuery } from '@/src/api/query';
import type { Provenance } from '@/src/domain/records/reply';
import { showToast } from '@/src/stores/toast';
import { useIsOnline } from './useIsOnline';
import { useHasProvider, useIsSampleWorld } from './useService';
import { useWording } from './useWording';

/** Sample calls cost nothing, so there is no need to spare them. */
const SAMPLE_FRESH_MS = 5_000;

export interface RailResult<T> {
  /** The best answer so far. It is kept through a failure. */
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

export interface QueryOptions<T> {
  /** Polls while the screen is in view and the app in the foreground. */
  pollMs?: number | ((data: T | undefined) => number | false);
  /** Supporting data: a failure raises no toast. */
  isQuiet?: boolean;
  /** Nobody asked for even the first load, so the proxy may put others before it. */
  isAutomatic?: boolean;
}

/** The provider's side of `useRailQuery`: its saved copy, its answer, and the Retry toast. */
export function useProviderQuery<T extends Provenance>(
  query: RailQuery<T> | null,
  { pollMs, isQuiet = false, isAutomatic = false }: QueryOptions<T> = {},
): RailResult<T> & { isAnswered: boolean } {
  const { t } = useWording();
  const isFocused = useIsFocused();
  const hasProvider = useHasProvider();
  const isSampleWorld = useIsSampleWorld();
  const isOffline = !useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isAskedFor = useRef(false);
  const answeredKey = useRef<string>(null);

  async function load(asked: RailQuery<T>) {
    const isRepeat = answeredKey.current === asked.key;
    const answer = await (isAskedFor.current
      ? asked.fetch()
      : savedOrFetched(asked, {
          isAutomatic: isAutomatic || isRepeat || (await isTimetableEnough(asked)),
        }));
    answeredKey.current = asked.key;
    return answer;
  }

  const saved = useQuery({
    queryKey: ['saved', query?.key, { isSampleWorld }],
    queryFn: query ? () => query.readSaved() : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data, error, errorUpdatedAt, isFetching, refetch } = useQuery<T, RailError>({
    queryKey: ['fetched', query?.key, { isSampleWorld }],
    queryFn: query ? () => load(query) : skipToken,
    enabled: isFocused && hasProvider,
    staleTime: ({ state }) =>
      Math.min(query?.freshForMs ?? 0, state.data?.sample ? SAMPLE_FRESH_MS : Infinity),
    refetchInterval({ state }) {
      if (!state.data && state.error?.isFinal) return false;
      return typeof pollMs === 'function' ? pollMs(state.data) : pollMs;
    },
  });

  const canAsk = query !== null && hasProvider;
  const refresh = useCallback(() => {
    if (!canAsk) return;
    isAskedFor.current = true;
    setIsRefreshing(true);
    void refetch().finally(() => {
      isAskedFor.current = false;
      setIsRefreshing(false);
    });
  }, [canAsk, refetch]);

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
    isAnswered: data !== undefined && !data.stale && !error,
    error,
    isOffline,
    isRestoring: saved.isLoading,
    isFetching,
    isRefreshing,
    refresh,
  };
}
