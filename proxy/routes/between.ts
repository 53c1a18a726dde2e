import { z } from 'zod';
import { withClassesOf } from '@/src/domain/between/trainList';
import { dateInput } from '@/src/domain/inputs';
import { trainsBetweenSchema } from '@/src/domain/records/between';
import { replyOf } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import type { TrainSummary } from '@/src/domain/records/train';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { istDate } from '@/src/domain/time';
import { betweenLookup, scheduleLookup } from '../lookups';
import type { Source } from '../source';
import { defineRoute } from './route';

/** However large the plan, one request starts no more calls than this. */
const MAX_SCHEDULE_CALLS = 24;

const isLocal = ({ type }: TrainSummary) => type === 'EMU' || type === 'Passenger';

async function withClassesIn(trains: TrainSummary[], schedules: Promise<Schedule | null>[]) {
  const described = (await Promise.all(schedules)).flatMap((schedule) => schedule?.train ?? []);
  return withClassesOf(described, trains);
}

const withCachedClasses = (trains: TrainSummary[], source: Source) =>
  withClassesIn(
    trains,
    trains.map(({ number }) => source.peek<Schedule>(scheduleLookup(number).key)),
  );

/** Locals seldom have classes, so they get what is left of the budget. */
const withFetchedClasses = (trains: TrainSummary[], source: Source) =>
  withClassesIn(
    trains,
    trains
      .filter(({ classes }) => classes === null)
      .sort((a, b) => Number(isLocal(a)) - Number(isLocal(b)))
      .slice(0, MAX_SCHEDULE_CALLS)
      .map(({ number }) => source.getIfRoom(scheduleLookup(number))),
  );

const betweenRoute = defineRoute({
  path: '/v1/trains',
  summary: 'Trains between two stations on `date`. `classes=1` also looks up unknown classes',
  input: z
    .object({
      from: currentStationInput,
      to: currentStationInput,
      date: dateInput.optional(),
      classes: z.stringbool('Give 1 or 0.').optional(),
    })
    .refine(({ from, to }) => from !== to, {
      path: ['to'],
      error: 'From and to must be different stations.',
    }),
  reply: replyOf(trainsBetweenSchema),
  async answer({ from, to, date, classes }, source) {
    const found = await source.get(
      betweenLookup({ from, to, date: date ?? istDate(source.now()) }),
    );
    const trains = await withCachedClasses(found.trains, source);
    return { ...found, trains: classes ? await withFetchedClasses(trains, source) : trains };
  },
});

export const betweenRoutes = [betweenRoute];
