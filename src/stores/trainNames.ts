import { trueNowMs } from '@/src/device/clock';
import { nameList, type NameList } from '@/src/domain/stations/nameList';
import { searchLists } from '@/src/domain/stations/search';
import { istDate } from '@/src/domain/time';
import { perTimetable, type Timetable } from '@/src/domain/timetable/file';
import { timetableTrainRows } from '@/src/domain/timetable/names';
import { timetableSchedule } from '@/src/domain/timetable/schedule';

export interface TrainNameSources {
  /** The provider's directory, whose name wins where both have one. */
  listed: NameList;
  timetable: Timetable | null;
}

export interface NamedTrain {
  number: string;
  name: string;
  /** Its origin and terminus, as codes or names. */
  ends: string[];
}

/** Reads every train, so it waits for the first search. */
const timetabledTrains = perTimetable((timetable) =>
  nameList(timetableTrainRows(timetable, istDate(trueNowMs()))),
);

function trainIn(list: NameList, number: string): NamedTrain | null {
  const [name, ...ends] = list.find(number)?.names ?? [];
  return name ? { number, name, ends } : null;
}

function trainInTimetable(timetable: Timetable, number: string): NamedTrain | null {
  const train = timetableSchedule(timetable, number, istDate(trueNowMs()))?.train;
  return train ? { number, name: train.name, ends: [train.fromCode, train.toCode] } : null;
}

export const findTrain = ({ listed, timetable }: TrainNameSources, number: string) =>
  trainIn(listed, number) ?? (timetable && trainInTimetable(timetable, number));

/** The timetable's order ranks them, as it puts the trains that most people look for first. */
export function searchTrains({ listed, timetable }: TrainNameSources, text: string): NamedTrain[] {
  const ranked = timetable ? timetabledTrains(timetable) : listed;
  return searchLists(timetable ? [ranked, listed] : [listed], text).flatMap(
    (number) => trainIn(listed, number) ?? trainIn(ranked, number) ?? [],
  );
}
