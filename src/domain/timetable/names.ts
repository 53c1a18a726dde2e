import type { TrainType } from '../records/train';
import type { PackedRows } from '../stations/packedRows';
import { dayNumber, hasEnded } from './calendar';
import type { Timetable } from './file';
import { stationAt } from './stations';
import { trainNameOf, trainNumberOf, tripAt, tripCount } from './trips';

export { stationRows as timetableStationRows } from './stations';

/** A search offers the trains that most people look for first. */
const SEARCH_ORDER: Record<TrainType, number> = {
  Rajdhani: 0,
  Shatabdi: 0,
  VandeBharat: 0,
  Tejas: 0,
  Duronto: 0,
  Mail: 1,
  Superfast: 1,
  Express: 2,
  Special: 3,
  Passenger: 4,
  EMU: 4,
};

/** Every train that still runs: its number, then its name and the codes of its two ends. */
export function timetableTrainRows(timetable: Timetable, today: string): PackedRows {
  const day = dayNumber(today);
  const listed = new Set<string>();
  const groups: string[][] = [];
  for (let index = 0; index < tripCount(timetable); index++) {
    const trip = tripAt(timetable, index);
    const number = trainNumberOf(timetable, trip);
    if (listed.has(number) || hasEnded(trip.calendar, day)) continue;
    listed.add(number);
    const from = stationAt(timetable, trip.origin).code;
    const to = stationAt(timetable, trip.terminus).code;
    const line = `\n${number}|${trainNameOf(timetable, trip)}|${from}|${to}`;
    (groups[SEARCH_ORDER[trip.type]] ??= []).push(line);
  }
  return groups.flat().join('');
}
