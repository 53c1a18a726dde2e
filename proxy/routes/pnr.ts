import { z } from 'zod';
import { pnrInput } from '@/src/domain/inputs';
import { pnrRecordSchema } from '@/src/domain/records/pnr';
import { replyOf } from '@/src/domain/records/reply';
import { defineRoute } from './route';

export const pnrRoute = defineRoute({
  // A POST keeps the number out of URLs, and so out of every log and cache on the way.
  method: 'POST',
  path: '/v1/pnr',
  summary: 'The status of every passenger on a ticket',
  input: z.object({ pnr: pnrInput }),
  reply: replyOf(pnrRecordSchema),
  answer: ({ pnr }, source) => source.pnr(pnr),
});
