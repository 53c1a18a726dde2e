import { trainsBetweenSchema, type BetweenSearch } from '@/src/domain/records/between';
import { replyOf } from '@/src/domain/records/reply';
import { cachedQuery } from './query';

const betweenReplySchema = replyOf(trainsBetweenSchema);
const url = '/v1/trains';

export const betweenQuery = (search: BetweenSearch) =>
  cachedQuery(betweenReplySchema, { url, params: { ...search } });

/** The same trains, with as many classes as the proxy's budget lets it look up just now. */
export const betweenClassesQuery = (search: BetweenSearch) =>
  cachedQuery(betweenReplySchema, { url, params: { ...search, classes: '1' } });
