import { routeQuery } from '@/src/queries/routeQuery';
import { useRailQuery } from './useRailQuery';

export const useSchedule = (trainNumber: string | null, options?: { isQuiet?: boolean }) =>
  useRailQuery(trainNumber === null ? null : routeQuery(trainNumber), options);
