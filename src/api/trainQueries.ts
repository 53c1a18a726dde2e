import { liveStatusSchema } from '@/src/domain/records/live';
import { replyOf } from '@/src/domain/records/reply';
import { scheduleSchema } from '@/src/domain/records/schedule';
import { DAY_MS } from '@/src/domain/time';
import { cachedQuery } from './query';

const liveReplySchema = replyOf(liveStatusSchema);
export const scheduleReplySchema = replyOf(scheduleSchema);

export const trainUrl = (trainNumber: string) => `/v1/trains/${encodeURIComponent(trainNumber)}`;

export const liveQuery = (trainNumber: string, startDate: string) =>
  cachedQuery(liveReplySchema, {
    url: `${trainUrl(trainNumber)}/live`,
    params: { date: startDate },
  });

export const scheduleQuery = (trainNumber: string) =>
  cachedQuery(scheduleReplySchema, { url: `${trainUrl(trainNumber)}/schedule` }, DAY_MS);
