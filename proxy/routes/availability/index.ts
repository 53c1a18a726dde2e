import { z } from 'zod';
import { ProxyError } from '@/proxy/errors';
import { scheduleLookup } from '@/proxy/data/lookups';
import type { Source } from '@/proxy/data/source';
import {
  classCodeInput,
  dateInput,
  quotaInput,
  stationCodeInput,
  trainNumberInput,
} from '@/src/domain/inputs';
import { replyOf } from '@/src/domain/records/reply';
import { fareSchema, seatGridSchema, type SeatJourney } from '@/src/domain/records/seats';
import { hasQuota } from '@/src/domain/seats/bookingWindow';
import {
  findLeg,
  journeyProblems,
  lacksClass,
  mayRunOn,
  type JourneyProblem,
  type JourneyProblems,
} from '@/src/domain/seats/journey';
import { istDate } from '@/src/domain/time';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';
import { defineRoute } from '../route';
import { loadGrid } from './grid';
import { fareLookup } from './lookups';

const journeyInput = z.object({
  number: trainNumberInput,
  from: stationCodeInput,
  to: stationCodeInput,
  date: dateInput,
  quota: quotaInput.default('GN'),
});

const MESSAGES: Record<JourneyProblem, string> = {
  sameStation: 'From and to must be different stations.',
  offRoute: 'The train does not halt at this station.',
  wrongOrder: 'The train halts at this station before the boarding station, not after it.',
  dateOutOfRange: `The date must fall between today and ${MAX_DAYS_AHEAD} days ahead, in India.`,
};

function refuseAny(problems: JourneyProblems) {
  const messages = Object.entries(problems).map(([field, kind]) => `${field}: ${MESSAGES[kind]}`);
  if (messages.length > 0) throw new ProxyError('BAD_INPUT', { message: messages.join(' ') });
}

async function checkJourney(input: z.infer<typeof journeyInput>, source: Source) {
  const { number: trainNumber, from, to, date, quota } = input;
  const today = istDate(source.now());
  refuseAny(journeyProblems(input, today));
  const schedule = await source.get(scheduleLookup(trainNumber));
  refuseAny(journeyProblems(input, today, schedule.stops));

  const leg = findLeg(schedule, from, to);
  if (!leg) throw new ProxyError('PROVIDER_FAILED', { note: 'A halt has no times' });
  const { fromCode, toCode } = leg.train;
  const journey: SeatJourney = { trainNumber, from: fromCode, to: toCode, date, quota };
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
    if (!mayRunOn(leg.train, search.date)) throw new ProxyError('DOES_NOT_RUN', { runDays });
    return source.get(fareLookup(search, leg));
  },
});

export const availabilityRoutes = [gridRoute, fareRoute];
