import {
  MAX_CLASS_LOOKUPS,
  trainsBetweenSchema,
  type BetweenSearch,
  type TrainsBetween,
} from '@/src/domain/records/between';
import { replyOf, type Reply } from '@/src/domain/records/reply';
import type { TrainSummary } from '@/src/domain/records/train';
import { timetableBetween } from '@/src/domain/timetable/between';
import { askProxy } from './client';
import { purposeParams, type FetchOptions } from './purpose';
import { cachedQuery, type RailQuery } from './query';
import { cacheResponse } from './responseCache';
import { outranksTimetable, timetableProvenance } from './timetable';

const betweenReplySchema = replyOf(trainsBetweenSchema);
const url = '/v1/trains';

export const betweenQuery = (search: BetweenSearch): RailQuery<Reply<TrainsBetween>> => ({
  ...cachedQuery(betweenReplySchema, { url, params: { ...search } }),
  byTimetable: {
    isEnough: ({ trains }) => trains.length > 0,
    answer(timetable, saved) {
      if (saved && outranksTimetable(saved, timetable)) return saved;
      const found = timetableBetween(timetable, search);
      return found ? { ...found, ...timetableProvenance(timetable) } : saved;
    },
  },
});

/**
 * The same trains, with as many classes as the proxy's budget lets it look up just now, those of
 * `wanted` first. The reply becomes the search's saved copy, so its classes serve offline too.
 */
export function betweenClassesQuery(search: BetweenSearch, wanted: readonly TrainSummary[]) {
  const { key } = betweenQuery(search);
  const first = wanted
    .slice(0, MAX_CLASS_LOOKUPS)
    .map(({ number }) => number)
    .join();
  return {
    key: `${key} classes`,
    freshForMs: 0,
    readSaved: async () => null,
    async fetch(options?: FetchOptions) {
      const params = { ...search, classes: '1', first, ...purposeParams(options) };
      const reply = await askProxy(betweenReplySchema, { url, params });
      void cacheResponse(key, reply);
      return reply;
    },
  };
}
