import { useMemo } from 'react';
import { useRailQuery } from '@/hooks/useRailQuery';
import { betweenQuery } from '@/src/api/betweenQuery';
import { timedTrain } from '@/src/domain/between/departures';
import type { StationPair } from '@/src/domain/between/places';
import { HOUR_MS } from '@/src/domain/time';

/** A day's list seldom changes. */
const LIST_FRESH_MS = 6 * HOUR_MS;

/** A day's direct trains that nobody asked for by name. Pass no date until they are needed. */
export function useTimedTrains({ from, to }: StationPair, date: string | null) {
  const result = useRailQuery(
    date ? { ...betweenQuery({ from, to, date }), freshForMs: LIST_FRESH_MS } : null,
    {
      isQuiet: true,
      isAutomatic: true,
    },
  );
  const listed = result.data?.trains;
  const trains = useMemo(
    () => (listed && date ? listed.map((train) => timedTrain(train, date)) : []),
    [listed, date],
  );
  return { result, trains };
}
