import { boardSchema } from '@/src/domain/records/board';
import { replyOf } from '@/src/domain/records/reply';
import { cachedQuery } from './query';

const boardReplySchema = replyOf(boardSchema);

export const boardQuery = (stationCode: string) =>
  cachedQuery(boardReplySchema, { url: `/v1/stations/${encodeURIComponent(stationCode)}/board` });
