import { z } from 'zod';
import { ProxyError } from '@/proxy/errors';
import { scheduleLookup } from '@/proxy/data/lookups';
import type { Source } from '@/proxy/data/source';
import { classCodeInput, dateInput, quotaInput, trainNumberInput } from '@/src/domain/inputs';
import { replyOf } from '@/src/domain/records/reply';
import { fareSchema, seatGridSchema, type SeatJourney } from '@/src/domain/records/seats';
import { mayRunOn } from '@/src/domain/runDays';
import { hasQuota } from '@/src/domain/seats/bookingWindow';
import { bookedLeg, journeyProblems, lacksClass } from '@/src/domain/seats/journey';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { istDate } from '@/src/domain/time';
import { defineRoute } from '../route';
import { acrossTrainsRoute } from './acrossTrains';
import { loadGrid } from './grid';
import { fareLookup } from './lookups';
import { refuseAny } from './refusals';

const journeyInput = z.object({
  number: trainNumberInput,
  from: currentStationInput,
  to: currentStationInput,
  date: dateInput,
  quota: quotaInput.default('GN'),
});

async function checkJourney(input: z.infer<typeof journeyInput>, source: Source) {
  const { number: trainNumber, from, to, date, quota } = input;
  const today = istDate(source.now());
  refuseAny(journeyProblems(input, today));
  const schedule = await source.get(scheduleLookup(trainNumber));
  refuseAny(journeyProblems(input, today, schedule.stops));

  const leg = bookedLeg(schedule, input);
  if (!leg) throw new ProxyError('PROVIDER_FAILED', { note: 'A halt has no times' });
  const journey: SeatJourney = { trainNumber, from, to, date, quota };
  return { journey, leg, schedule };
}

const gridRoute = defineRoute({
  path: '/v1/trains/:number/availability',
  summary: 'Seats and fares on six dates from `date`, in every class or only in `class`',
  input: journeyInput.extend({ class: classCodeInput.optional() }),
  reply: replyOf(seatGridSchema),
  async answer(input, source) {
    const { journey, leg, schedule } = await checkJourney(input, source);
    const { grid, oldest = schedule } = await loadGrid(source, journey, leg, input.class);
    return { ...grid, fetchedAt: oldest.fetchedAt, stale: oldest.stale };
  },
});

const fareRoute = defineRoute({
  path: '/v1/trains/:number/fare',
  summary: 'The fare of one class on one date, with its parts',
  input: journeyInput.extend({ class: classCodeInput }),
  reply: replyOf(fareSchema),
  async answer(input, source) {
    const { journey, leg } = await checkJourney(input, source);
    const search = { ...journey, classCode: input.class };
    const { runDays } = leg.train;
    if (lacksClass(leg.train, input.class) || !hasQuota(search)) throw new ProxyError('NOT_FOUND');
    if (!mayRunOn(runDays, search.date)) throw new ProxyError('DOES_NOT_RUN', { runDays });
    return source.get(fareLookup(search, leg));
  },
});

export const availabilityRoutes = [gridRoute, fareRoute, acrossTrainsRoute];
