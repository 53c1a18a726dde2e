import { z } from 'zod';
import { directorySchema } from '@/src/domain/records/directory';
import { replyOf } from '@/src/domain/records/reply';
import { namesLookup } from '../lookups';
import { defineRoute } from './route';

export const directoryRoute = defineRoute({
  path: '/v1/directory',
  summary: 'The current names of stations and trains',
  input: z.object({}),
  reply: replyOf(directorySchema),
  async answer(_, source) {
    const [stations, trains] = await Promise.all([
      source.get(namesLookup('stationNames')),
      source.get(namesLookup('trainNames')),
    ]);
    return {
      stations: stations.names,
      trains: trains.names,
      fetchedAt: stations.fetchedAt < trains.fetchedAt ? stations.fetchedAt : trains.fetchedAt,
      stale: stations.stale ?? trains.stale,
    };
  },
});
