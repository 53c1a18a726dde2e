import { useMemo } from 'react';
import { disruptionsQuery } from '@/src/api/disruptionsQuery';
import { runId, type Run } from '@/src/domain/run/run';
import { useRailQuery } from './useRailQuery';

/** The nationwide list of cancelled, diverted and rescheduled runs, once it is known. */
export const useDisruptedRuns = (isNeeded: boolean) =>
  useRailQuery(isNeeded ? disruptionsQuery : null, {
    isQuiet: true,
    isAutomatic: true,
    pollMs: disruptionsQuery.freshForMs,
  }).data?.runs;

/** Finds a run in that list. Null means no news, not no disruption. */
export function useDisruptions(isNeeded = true) {
  const runs = useDisruptedRuns(isNeeded);
  return useMemo(() => {
    const byRun = new Map(runs?.map((listed) => [runId(listed), listed]));
    return (run: Run) => byRun.get(runId(run)) ?? null;
  }, [runs]);
}
