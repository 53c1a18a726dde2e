import { z } from 'zod';
import { isLocal, withClassesOf } from '@/src/domain/between/trainList';
import { dateInput } from '@/src/domain/inputs';
import {
  MAX_CLASS_LOOKUPS,
  trainsBetweenSchema,
  type BetweenSearch,
  type ListedTrain,
} from '@/src/domain/records/between';
import { replyOf } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { istDate } from '@/src/domain/time';
import { betweenLookup, scheduleLookup } from '../data/lookups';
import type { Source } from '../data/source';
import { defineRoute } from './route';

async function withClassesIn(trains: ListedTrain[], schedules: Promise<Schedule | null>[]) {
  const described = (await Promise.all(schedules)).flatMap((schedule) => schedule?.train ?? []);
  return withClassesOf(described, trains);
}

/** With the classes of the schedules that are cached. */
export async function listTrains(source: Source, search: BetweenSearch) {
  const found = await source.get(betweenLookup(search));
  const cached = found.trains.map(({ number }) =>
    source.peek<Schedule>(scheduleLookup(number).key),
  );
  return { ...found, trains: await withClassesIn(found.trains, cached) };
}

/** The `first` trains lead. Other locals seldom have classes, so they get what budget is left. */
function withFetchedClasses(trains: ListedTrain[], first: string[], source: Source) {
  const turnOf = (train: ListedTrain) =>
    first.includes(train.number)
      ? first.indexOf(train.number)
      : first.length + Number(isLocal(train));
  return withClassesIn(
    trains,
    trains
      .filter(({ classes }) => classes === null)
      .sort((a, b) => turnOf(a) - turnOf(b))
      .slice(0, MAX_CLASS_LOOKUPS)
      .map(({ number }) => source.getIfRoom(scheduleLookup(number))),
  );
}

const betweenRoute = defineRoute({
  path: '/v1/trains',
  summary:
    'Trains between two stations on `date`. `classes=1` also looks up unknown classes, starting with the trains in `first`',
  input: z
    .object({
      from: currentStationInput,
      to: currentStationInput,
      date: dateInput.optional(),
      classes: z.stringbool('Give 1 or 0.').optional(),
      first: z.string('Give train numbers, parted by commas.').optional(),
    })
    .refine(({ from, to }) => from !== to, {
      path: ['to'],
      error: 'From and to must be different stations.',
    }),
  reply: replyOf(trainsBetweenSchema),
  async answer({ from, to, date, classes, first = '' }, source) {
    const found = await listTrains(source, { from, to, date: date ?? istDate(source.now()) });
    if (!classes) return found;
    const leading = first.split(',', MAX_CLASS_LOOKUPS);
    return { ...found, trains: await withFetchedClasses(found.trains, leading, source) };
  },
});

export const betweenRoutes = [betweenRoute];
