import { replyOf } from '@/src/domain/records/reply';
import {
  fareSchema,
  seatGridSchema,
  type SeatJourney,
  type SeatSearch,
} from '@/src/domain/records/seats';
import { cachedQuery } from './query';
import { trainUrl } from './trainQueries';

const gridReplySchema = replyOf(seatGridSchema);
const fareReplySchema = replyOf(fareSchema);

export const seatGridQuery = ({ trainNumber, ...params }: SeatJourney) =>
  cachedQuery(gridReplySchema, { url: `${trainUrl(trainNumber)}/availability`, params });

export const fareQuery = ({ trainNumber, classCode, ...journey }: SeatSearch) =>
  cachedQuery(fareReplySchema, {
    url: `${trainUrl(trainNumber)}/fare`,
    params: { ...journey, class: classCode },
  });
