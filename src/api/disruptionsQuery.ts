import { disruptionsSchema } from '@/src/domain/records/disruptions';
import { replyOf } from '@/src/domain/records/reply';
import { MINUTE_MS } from '@/src/domain/time';
import { cachedQuery } from './query';

/** Every cancelled, diverted and rescheduled run. Callers carry on without it when it fails. */
export const disruptionsQuery = cachedQuery(
  replyOf(disruptionsSchema),
  { url: '/v1/disruptions' },
  15 * MINUTE_MS,
);
