import { TRAIN_TYPES, type TrainType } from '../records/train';
import { calendarAt, type Calendar } from './calendar';
import { asciiText, perTimetable, type Timetable } from './file';
import { PAIR_SHIFT, readCounted, readNumber, readSmall, recordAt, unzigzag } from './varints';

/** One set of a train's times and days. Most trains have one, and Konkan trains two. */
export interface Trip {
  index: number;
  calendar: Calendar;
  type: TrainType;
  origin: number;
  terminus: number;
  nameWords: number[];
  /** Where its halts begin in the `trips` section. */
  haltsAt: number;
}

/** Minutes count from the midnight before the train leaves its origin. */
export interface Halt {
  station: number;
  arrivalMin: number;
  departureMin: number;
  km: number;
}

export function tripAt(timetable: Timetable, index: number): Trip {
  const record = recordAt(timetable.sections.trips, timetable.sections.tripStarts, index);
  return {
    index,
    calendar: calendarAt(timetable, readNumber(record)),
    type: TRAIN_TYPES[readNumber(record)]!,
    origin: readNumber(record),
    terminus: readNumber(record),
    nameWords: readCounted(record),
    haltsAt: record.at,
  };
}

export const tripCount = ({ sections }: Timetable) => sections.tripNumbers.length;

export function tripsOf(timetable: Timetable, trainNumber: string): Trip[] {
  if (!/^\d{5}$/.test(trainNumber)) return [];
  const next = (from: number) => timetable.sections.tripNumbers.indexOf(Number(trainNumber), from);
  const trips: Trip[] = [];
  for (let index = next(0); index >= 0; index = next(index + 1)) {
    trips.push(tripAt(timetable, index));
  }
  return trips;
}

export const trainNumberOf = ({ sections }: Timetable, trip: Trip) =>
  String(sections.tripNumbers[trip.index]).padStart(5, '0');

/** A special runs for stated dates only. Its number is used again for other trains. */
export const isSpecialNumber = (trainNumber: string) => trainNumber.startsWith('0');

/** Suburban and stopping trains, as against those that people reserve for a long way. */
export const isLocalType = (type: TrainType) => type === 'EMU' || type === 'Passenger';

const allWords = perTimetable(({ sections }) => asciiText(sections.words).split(' '));

export function trainNameOf(timetable: Timetable, trip: Trip): string {
  const words = allWords(timetable);
  return trip.nameWords.map((word) => words[word]).join(' ');
}

/** What else a search finds the train by, divided by `|`. */
export function otherNamesOf(timetable: Timetable, trip: Trip): string {
  const { otherNames, otherNameStarts } = timetable.sections;
  const record = recordAt(otherNames, otherNameStarts, trip.index);
  const words = allWords(timetable);
  const own: string[] = [];
  while (record.at < record.end) own.push(words[readNumber(record)]!);
  return own.join(' ');
}

export function haltsOf({ sections }: Timetable, trip: Trip): Halt[] {
  const { trips, tripStarts, linkStarts, linkTargets, linkKm } = sections;
  const record = { bytes: trips, at: trip.haltsAt, end: tripStarts[trip.index + 1]! };
  let station = trip.origin;
  let departureMin = readNumber(record);
  let km = 0;
  const halts = [{ station, arrivalMin: departureMin, departureMin, km }];
  while (record.at < record.end) {
    const linkAndKm = readNumber(record);
    const link = linkStarts[station]! + (linkAndKm >> PAIR_SHIFT);
    station = linkTargets[link]!;
    km += linkKm[link]! + unzigzag(readSmall(record, linkAndKm));
    const runAndHalt = readNumber(record);
    const arrivalMin = departureMin + (runAndHalt >> PAIR_SHIFT);
    departureMin = arrivalMin + readSmall(record, runAndHalt);
    halts.push({ station, arrivalMin, departureMin, km });
  }
  return halts;
}
