import { z } from 'zod';
import { disruptionsSchema } from '@/src/domain/records/disruptions';
import { replyOf } from '@/src/domain/records/reply';
import { disruptionsLookup } from '../data/lookups';
import { defineRoute } from './route';

export const disruptionsRoute = defineRoute({
  path: '/v1/disruptions',
  summary: 'Every cancelled, partly cancelled, diverted and rescheduled run in the country',
  input: z.object({}),
  reply: replyOf(disruptionsSchema),
  answer: (_, source) => source.get(disruptionsLookup),
});
