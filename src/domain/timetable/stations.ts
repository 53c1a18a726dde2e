import type { Position } from '../geo';
import { unpackRows } from '../stations/packedRows';
import { asciiText, perTimetable, type Timetable } from './file';
import { PAIR_SHIFT, readNumber, readSmall, recordAt } from './varints';

export interface TimetableStation {
  code: string;
  name: string;
  /** Null also where the feed's position disagrees with its own distances. */
  position: Position | null;
}

/** Inside the timetable a station is its place in this list, in which the busiest come first. */
export const stationRows = perTimetable(({ sections }) => asciiText(sections.stations));

export const stationCount = ({ sections }: Timetable) => sections.stationStarts.length - 1;

export function stationIndex(timetable: Timetable, code: string): number | null {
  const start = stationRows(timetable).indexOf(`\n${code}|`);
  return start < 0 ? null : timetable.sections.stationStarts.indexOf(start);
}

const decodedStations = perTimetable(() => new Map<number, TimetableStation>());

export function stationAt(timetable: Timetable, index: number): TimetableStation {
  const decoded = decodedStations(timetable);
  const known = decoded.get(index);
  if (known) return known;

  const { stations, stationStarts } = timetable.sections;
  const line = asciiText(stations.subarray(stationStarts[index], stationStarts[index + 1]));
  const { id, names, position, isPositionDoubtful } = unpackRows(line)[0]!;
  const station = { code: id, name: names[0]!, position: isPositionDoubtful ? null : position };
  decoded.set(index, station);
  return station;
}

/** In ascending order, each once. */
export function tripsCallingAt({ sections }: Timetable, station: number): number[] {
  const record = recordAt(sections.calls, sections.callStarts, station);
  const trips: number[] = [];
  let trip = 0;
  while (record.at < record.end) {
    const gapAndLength = readNumber(record);
    trip += gapAndLength >> PAIR_SHIFT;
    const last = trip + readSmall(record, gapAndLength);
    while (trip <= last) trips.push(trip++);
  }
  return trips;
}
