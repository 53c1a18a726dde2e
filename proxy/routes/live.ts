import { z } from 'zod';
import { dateInput, trainNumberInput } from '@/src/domain/inputs';
import { liveStatusSchema } from '@/src/domain/records/live';
import { replyOf } from '@/src/domain/records/reply';
import { mayRunOn } from '@/src/domain/runDays';
import { istDate } from '@/src/domain/time';
import { hasCode, ProxyError } from '../errors';
import { liveLookup, scheduleLookup } from '../data/lookups';
import { defineRoute } from './route';

export const liveRoute = defineRoute({
  path: '/v1/trains/:number/live',
  summary: 'The run that left its origin on `date`, today by default',
  input: z.object({ number: trainNumberInput, date: dateInput.optional() }),
  reply: replyOf(liveStatusSchema),
  async answer({ number, date }, source) {
    const startDate = date ?? istDate(source.now());
    try {
      return await source.get(liveLookup(number, startDate));
    } catch (error) {
      if (!hasCode(error, 'NOT_FOUND', 'DOES_NOT_RUN') || error.details.runDays) throw error;
      // The provider also says "not found" of a real train on its day off. The timetable tells.
      const { runDays } = (await source.get(scheduleLookup(number))).train;
      if (error.code === 'NOT_FOUND' && mayRunOn(runDays, startDate))
        throw new ProxyError('NO_REPORT');
      throw runDays.includes(true) ? new ProxyError('DOES_NOT_RUN', { runDays }) : error;
    }
  },
});
