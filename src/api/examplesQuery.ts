import { replyOf } from '@/src/domain/records/reply';
import { examplesSchema } from '@/src/domain/records/search';
import { SECOND_MS } from '@/src/domain/time';
import { cachedQuery } from './query';

export const examplesQuery = cachedQuery(
  replyOf(examplesSchema),
  { url: '/v1/examples' },
  // Brief, so that they go as soon as the proxy has a key. Asking costs no provider call.
  5 * SECOND_MS,
);
