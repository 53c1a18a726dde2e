import { z } from 'zod';
import { dateInput, trainNumberInput } from '@/src/domain/inputs';
import { changeTimesFor, DEFAULT_CHANGE_MIN } from '@/src/domain/planner/changeTimes';
import { planJourneys } from '@/src/domain/planner/plan';
import { finish } from '@/src/domain/planner/steps';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { DAY_MIN, istInstant, istMoment, MINUTE_MS } from '@/src/domain/time';
import { timetableBetween, type TimetabledTrain } from '@/src/domain/timetable/between';
import type { Timetable } from '@/src/domain/timetable/file';
import { timetableSchedule } from '@/src/domain/timetable/schedule';
import { stationIndex } from '@/src/domain/timetable/stations';
import { plainText } from '@/src/domain/typedText';

const trainQuestion = z.object({
  train: z.coerce.string().pipe(trainNumberInput),
  date: dateInput,
});
const changeMinInput = z.preprocess(
  (given) => (typeof given === 'string' && given.trim() ? Number(plainText(given)) : given),
  z.number(`Give minutes, from 0 to ${DAY_MIN}.`).min(0).max(DAY_MIN),
);
const journeyQuestion = z.object({
  from: currentStationInput,
  to: currentStationInput,
  date: dateInput,
  changeMin: changeMinInput.nullish(),
});

function answerTrain(timetable: Timetable, { train, date }: z.infer<typeof trainQuestion>) {
  const schedule = timetableSchedule(timetable, train, date);
  const fetchedAt = istInstant(istMoment(timetable.edition.publishedOn));
  return schedule && { ...schedule, fetchedAt };
}

const legOf = (train: TimetabledTrain, departsMs: number) => ({
  trainNumber: train.number,
  startDate: train.startDate,
  fromCode: train.fromCode,
  toCode: train.toCode,
  departs: istInstant(departsMs),
  arrives: istInstant(departsMs + train.durationMin * MINUTE_MS),
});

/** All that Trains Between shows: the direct trains, then the journeys with changes. */
export function answerJourneys(
  timetable: Timetable,
  { changeMin, ...search }: z.infer<typeof journeyQuestion>,
) {
  const change =
    typeof changeMin === 'number'
      ? { longDistanceMin: changeMin, localMin: changeMin }
      : changeTimesFor(DEFAULT_CHANGE_MIN);
  const direct = timetableBetween(timetable, search)?.trains ?? [];
  const { journeys, nextDate, nearby } = finish(planJourneys(timetable, { ...search, change }));
  return {
    journeys: [
      ...direct.map((train) => [legOf(train, istMoment(search.date, train.departs))]),
      ...journeys.map(({ legs }) => legs.map(({ train, departsMs }) => legOf(train, departsMs))),
    ].map((legs) => ({ legs })),
    nextDate,
    nearby,
    unknownCodes: [search.from, search.to].filter((code) => stationIndex(timetable, code) === null),
  };
}

function parsed<Question>(schema: z.ZodType<Question>, json: unknown): Question {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => [...path, message].join(': ')).join(' '));
}

/** Answers one line of JSON. Throws, naming the field, when it is no question. */
export function answer(timetable: Timetable, line: string) {
  const json = parsed(z.looseObject({}), JSON.parse(line));
  return 'train' in json
    ? answerTrain(timetable, parsed(trainQuestion, json))
    : answerJourneys(timetable, parsed(journeyQuestion, json));
}
