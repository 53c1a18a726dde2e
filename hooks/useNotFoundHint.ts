import { useHasProvider, useIsSampleWorld } from './useService';
import { useTimetable } from './useTimetable';
import { useWording } from './useWording';

/**
 * Why a search that may well be right finds nothing: the samples and the timetable both lack real
 * trains. Null when the provider, which knows them all, can be asked.
 */
export function useNotFoundHint() {
  const { t, month } = useWording();
  const timetable = useTimetable();
  const hasProvider = useHasProvider();
  if (useIsSampleWorld()) return t('sample_lacks');
  return timetable && !hasProvider
    ? t('timetable_lacks', { month: month(timetable.edition.month) })
    : null;
}
