import { skipToken, useQuery } from '@tanstack/react-query';
import { useRailQuery, type RailResult } from '@/hooks/useRailQuery';
import { seatGridQuery } from '@/src/api/seatQueries';
import type { Reply } from '@/src/domain/records/reply';
import type { SeatGrid, SeatJourney } from '@/src/domain/records/seats';
import { addDays } from '@/src/domain/time';
import { useRetries } from './useRetries';

export interface SeatGridResult extends RailResult<Reply<SeatGrid>> {
  /** What is missing will be asked for again without a tap. */
  willRetry: boolean;
}

/** Reservations are closed at midnight, and five dates of the day before's grid still hold. */
function useGridOfDayBefore(journey: SeatJourney | null) {
  const query = journey && seatGridQuery({ ...journey, date: addDays(journey.date, -1) });
  return useQuery({
    queryKey: ['day before', query?.key],
    queryFn: query ? () => query.readSaved() : skipToken,
    gcTime: 0,
  }).data;
}

export function useSeatGrid(journey: SeatJourney | null, today: string): SeatGridResult {
  const query = journey && seatGridQuery(journey);
  const result = useRailQuery(query);
  const { data, error } = result;
  const willRetry = useRetries(query?.key, result, data ? [data] : []);
  const mayCarryOver = journey?.date === today && !data && !error?.isFinal;
  const carriedOver = useGridOfDayBefore(mayCarryOver ? journey : null);
  return { ...result, data: data ?? carriedOver ?? null, willRetry };
}
