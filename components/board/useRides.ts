import { useRailQuery } from '@/hooks/useRailQuery';
import { useTimetable } from '@/hooks/useTimetable';
import { betweenQuery } from '@/src/api/betweenQuery';
import { boardingDates, rideOf, type DayOfTrains } from '@/src/domain/board/goingTo';
import type { BoardEntry } from '@/src/domain/records/board';
import { stationsAfter } from '@/src/domain/timetable/schedule';

function useDayOfTrains(from: string, to: string | null, date?: string): DayOfTrains[] {
  const timetable = useTimetable();
  const { data } = useRailQuery(to && date ? betweenQuery({ from, to, date }) : null, {
    isQuiet: true,
  });
  if (!data || !date) return [];
  const covers = ({ trainNumber, startDate }: BoardEntry) =>
    !data.timetable || Boolean(timetable && stationsAfter(timetable, trainNumber, startDate, from));
  return [{ date, trains: data.trains, covers }];
}

/** Which of a board's trains go on to `toCode`, by the lists of trains between the two. */
export function useRides(
  stationCode: string,
  toCode: string | null,
  entries: readonly BoardEntry[],
) {
  const dates = toCode ? boardingDates(entries) : [];
  const days = [
    ...useDayOfTrains(stationCode, toCode, dates.at(-1)),
    ...useDayOfTrains(stationCode, toCode, dates.at(-2)),
  ];
  return (entry: BoardEntry) => (toCode ? rideOf(entry, stationCode, days) : null);
}
