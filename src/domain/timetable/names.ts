import { finish, type Steps } from '../planner/steps';
import type { TrainType } from '../records/train';
import type { PackedRows } from '../stations/packedRows';
import { dayNumber, hasEnded } from './calendar';
import type { Timetable } from './file';
import { stationAt } from './stations';
import { otherNamesOf, trainNameOf, trainNumberOf, tripAt, tripCount } from './trips';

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

const TRIPS_PER_STEP = 100;

/** Every train that still runs: its number, its name, the codes of its ends, and its other names. */
export function* trainRowsInSteps(timetable: Timetable, today: string): Steps<PackedRows> {
  const day = dayNumber(today);
  const listed = new Set<string>();
  const groups: string[][] = [];
  for (let index = 0; index < tripCount(timetable); index++) {
    if (index % TRIPS_PER_STEP === 0) yield;
    const trip = tripAt(timetable, index);
    const number = trainNumberOf(timetable, trip);
    if (listed.has(number) || hasEnded(trip.calendar, day)) continue;
    listed.add(number);
    const from = stationAt(timetable, trip.origin).code;
    const to = stationAt(timetable, trip.terminus).code;
    const line = `\n${number}|${trainNameOf(timetable, trip)}|${from}|${to}|${otherNamesOf(timetable, trip)}`;
    (groups[SEARCH_ORDER[trip.type]] ??= []).push(line);
  }
  return groups.flat().join('');
}

export const timetableTrainRows = (timetable: Timetable, today: string) =>
  finish(trainRowsInSteps(timetable, today));
