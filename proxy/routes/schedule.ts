import { z } from 'zod';
import { trainNumberInput } from '@/src/domain/inputs';
import { replyOf } from '@/src/domain/records/reply';
import { scheduleSchema } from '@/src/domain/records/schedule';
import { scheduleLookup } from '../data/lookups';
import { defineRoute } from './route';

export const scheduleRoute = defineRoute({
  path: '/v1/trains/:number/schedule',
  summary: 'A train, its halts and every place it passes',
  input: z.object({ number: trainNumberInput }),
  reply: replyOf(scheduleSchema),
  answer: ({ number }, source) => source.get(scheduleLookup(number)),
});
