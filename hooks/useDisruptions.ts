import { useMemo } from 'react';
import { disruptionsQuery } from '@/src/api/disruptionsQuery';
import { runId, type Run } from '@/src/domain/run/run';
import { useRailQuery } from './useRailQuery';

/** Finds a run in the nationwide list of disruptions. Null means no news, not no disruption. */
export function useDisruptions(isNeeded = true) {
  const { data } = useRailQuery(isNeeded ? disruptionsQuery : null, {
    isQuiet: true,
    isAutomatic: true,
    pollMs: disruptionsQuery.freshForMs,
  });
  return useMemo(() => {
    const byRun = new Map(data?.runs.map((listed) => [runId(listed), listed]));
    return (run: Run) => byRun.get(runId(run)) ?? null;
  }, [data]);
}
