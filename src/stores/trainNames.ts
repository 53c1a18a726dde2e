import { trueNowMs } from '@/src/device/clock';
import { finish, finishInSlices } from '@/src/domain/planner/steps';
import { nameList, type NameList } from '@/src/domain/stations/nameList';
import { searchLists } from '@/src/domain/stations/search';
import { istDate } from '@/src/domain/time';
import { perTimetable, type Timetable } from '@/src/domain/timetable/file';
import { trainRowsInSteps } from '@/src/domain/timetable/names';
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

const searchIndex = perTimetable((timetable) => {
  const index = { list: nameList(), steps: build() };
  function* build() {
    index.list = nameList(yield* trainRowsInSteps(timetable, istDate(trueNowMs())));
    yield;
    // A list folds its text at its first search, even one for nothing.
    index.list.containing([]);
  }
  return index;
});

/** Reads every train's names between frames, so that the first keystroke need not. */
export const prepareTrainSearch = (timetable: Timetable | null) =>
  void (timetable && finishInSlices(searchIndex(timetable).steps));

function timetabledTrains(timetable: Timetable) {
  const index = searchIndex(timetable);
  finish(index.steps);
  return index.list;
}

function trainIn(list: NameList, number: string): NamedTrain | null {
  const [name, ...others] = list.find(number)?.names ?? [];
  return name ? { number, name, ends: others.slice(0, 2) } : null;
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
  // No name has the `to` of `Pune to Mumbai Mail`, and the search would drop `Mail` along with it.
  const name = text.replace(/ (to|se|से) /i, ' ');
  return searchLists(timetable ? [ranked, listed] : [listed], name).flatMap(
    (number) => trainIn(listed, number) ?? trainIn(ranked, number) ?? [],
  );
}
