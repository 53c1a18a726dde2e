import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RailError } from '@/src/api/client';
import { refreshService } from '@/src/api/world';
import { MINUTE_MS } from '@/src/domain/time';
import { updateTimetable } from '@/src/queries/timetable';
import { useIsOnline } from './useIsOnline';
import { useIsSampleWorld } from './useService';

const RETRIES = 3;

export const serviceOptions = queryOptions({
  queryKey: ['service'],
  queryFn: () => refreshService(),
  staleTime: 10 * MINUTE_MS,
});

/** Notices a proxy that has gained a key or a newer timetable: at the start, and on coming back. */
export function useServiceUpdates() {
  const { dataUpdatedAt } = useQuery({
    ...serviceOptions,
    retry: (failures, error) =>
      failures < RETRIES && !(error instanceof RailError && error.isFinal),
  });
  const isOnline = useIsOnline();
  const isSampleWorld = useIsSampleWorld();
  useEffect(() => void updateTimetable(), [dataUpdatedAt, isOnline, isSampleWorld]);
}
