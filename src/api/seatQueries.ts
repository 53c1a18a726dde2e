import { replyOf } from '@/src/domain/records/reply';
import {
  fareSchema,
  seatComparisonSchema,
  seatGridSchema,
  type Availability,
  type SeatJourney,
} from '@/src/domain/records/seats';
import type { TrainSummary } from '@/src/domain/records/train';
import type { SeatComparisonSearch } from '@/src/domain/seats/comparison';
import { cachedQuery } from './query';
import { trainUrl } from './trainQueries';

const gridReplySchema = replyOf(seatGridSchema);
const comparisonReplySchema = replyOf(seatComparisonSchema);
const fareReplySchema = replyOf(fareSchema);

export const seatGridQuery = ({ trainNumber, ...params }: SeatJourney) =>
  cachedQuery(gridReplySchema, { url: `${trainUrl(trainNumber)}/availability`, params });

export const cellFareQuery = (
  { trainNumber, classCode, date, quota }: Availability,
  { fromCode, toCode }: TrainSummary,
) =>
  cachedQuery(fareReplySchema, {
    url: `${trainUrl(trainNumber)}/fare`,
    params: { from: fromCode, to: toCode, date, quota, class: classCode },
  });

export const seatComparisonQuery = ({ trains, ...search }: SeatComparisonSearch) =>
  cachedQuery(comparisonReplySchema, {
    url: '/v1/availability',
    params: { ...search, trains: trains?.join() },
  });
