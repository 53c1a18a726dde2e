import { examplesQuery } from '@/src/api/examplesQuery';
import { useRailQuery } from './useRailQuery';
import { useIsSampleWorld } from './useService';

/** Empty in the real world. */
export const useExamples = () =>
  useRailQuery(useIsSampleWorld() ? examplesQuery : null, { isQuiet: true }).data?.examples ?? [];
