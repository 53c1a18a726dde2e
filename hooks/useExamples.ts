import { examplesQuery } from '@/src/api/examplesQuery';
import { useRailQuery } from './useRailQuery';

/** Empty unless the proxy serves sample data. */
export const useExamples = () =>
  useRailQuery(examplesQuery, { isQuiet: true }).data?.examples ?? [];
