import { useMemo } from 'react';
import { RailError } from '@/src/api/client';
import type { RailQuery } from '@/src/api/query';
import { isTimetableAwaited } from '@/src/api/timetable';
import type { Provenance } from '@/src/domain/records/reply';
import { updateTimetable } from '@/src/queries/timetable';
import { useProviderQuery, type QueryOptions, type RailResult } from './useProviderQuery';
import { useHasProvider } from './useService';
import { useTimetable, useTimetableStatus } from './useTimetable';

export type { RailResult };

const NO_PROVIDER = new RailError('noProvider');
const NOT_IN_TIMETABLE = new RailError('notFound');
const NO_TIMETABLE = new RailError('unavailable');

/**
 * The one way that screens load data: the provider's answer, and until it comes its saved copy or
 * the timetable's. Pass null until there is something to ask.
 */
export function useRailQuery<T extends Provenance>(
  query: RailQuery<T> | null,
  options?: QueryOptions<T>,
): RailResult<T> {
  const { isAnswered, ...provided } = useProviderQuery(query, options);
  const hasProvider = useHasProvider();
  const timetable = useTimetable();
  const status = useTimetableStatus();
  const byTimetable = query?.byTimetable;

  const source = isAnswered || provided.isRestoring ? null : timetable;
  const data = useMemo(
    () => (source && byTimetable ? byTimetable.answer(source, provided.data) : provided.data),
    // A query is made anew at each render, and its keys stand for it.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [source, provided.data, query?.key, byTimetable?.key],
  );

  if (!byTimetable) return query && !hasProvider ? { ...provided, error: NO_PROVIDER } : provided;
  const isAwaited = isTimetableAwaited(status, hasProvider);
  const result = { ...provided, data, isRestoring: provided.isRestoring || isAwaited };
  if (hasProvider) return result;
  if (data || result.isRestoring) return { ...result, error: null };
  return timetable
    ? { ...result, error: NOT_IN_TIMETABLE }
    : { ...result, error: NO_TIMETABLE, refresh: updateTimetable };
}
