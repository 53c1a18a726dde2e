import { routeQuery } from '@/src/queries/routeQuery';
import { useRailQuery } from './useRailQuery';

interface Options {
  /** The day that the run leaves its origin, as times can change with the season. */
  startDate?: string | null;
  isQuiet?: boolean;
}

export const useSchedule = (trainNumber: string | null, { startDate, isQuiet }: Options = {}) =>
  useRailQuery(trainNumber === null ? null : routeQuery(trainNumber, startDate ?? undefined), {
    isQuiet,
  });
