import { replyOf } from '@/src/domain/records/reply';
import { examplesSchema } from '@/src/domain/records/search';
import { MINUTE_MS } from '@/src/domain/time';
import { cachedQuery } from './query';

export const examplesQuery = cachedQuery(
  replyOf(examplesSchema),
  { url: '/v1/examples' },
  10 * MINUTE_MS,
);
