import type { ListedTrain } from '../records/between';
import type { BoardEntry } from '../records/board';
import { istDate } from '../time';
import { endsHere, scheduledLeavingMs } from './dueTrains';

const boardingDate = (entry: BoardEntry) => istDate(scheduledLeavingMs(entry));

/** The days whose lists of trains cover a board. Late trains and midnight can make it several. */
export const boardingDates = (entries: readonly BoardEntry[]) =>
  [...new Set(entries.filter((entry) => !endsHere(entry)).map(boardingDate))].sort();

export interface DayOfTrains {
  date: string;
  trains: readonly ListedTrain[];
  /** False for a train that the list's source does not know, whose absence then proves nothing. */
  covers: (entry: BoardEntry) => boolean;
}

/** The ride that a board's train gives to the traveller's destination, or null if it gives none. */
export function rideOf(entry: BoardEntry, stationCode: string, days: readonly DayOfTrains[]) {
  if (endsHere(entry)) return null;
  const day = days.find(({ date }) => date === boardingDate(entry));
  const ride = day?.trains.find(
    ({ number, fromCode }) => number === entry.trainNumber && fromCode === stationCode,
  );
  return ride ?? (day?.covers(entry) ? null : 'unknown');
}
export type Ride = ReturnType<typeof rideOf>;
