import { z } from 'zod';
import { directorySchema, type Directory } from '@/src/domain/records/directory';
import { replyOf, type Reply } from '@/src/domain/records/reply';
import { namesLookup, trainEndsLookup } from '../lookups';
import { defineRoute } from './route';

/** The same object while its lists last, so that its megabyte is checked and packed once. */
const joined = new WeakMap<
  object,
  { trains: object; ends: object | null; reply: Reply<Directory> }
>();

export const directoryRoute = defineRoute({
  path: '/v1/directory',
  summary: 'The current names of stations and trains',
  input: z.object({}),
  reply: replyOf(directorySchema),
  async answer(_, source) {
    const [stations, trains, ends] = await Promise.all([
      source.get(namesLookup('stationNames')),
      source.get(namesLookup('trainNames')),
      source.get(trainEndsLookup).catch(() => null),
    ]);
    const last = joined.get(stations);
    if (last?.trains === trains && last.ends === ends) return last.reply;

    const reply = {
      stations: stations.names,
      trains: trains.names,
      trainEnds: ends?.ends,
      fetchedAt: stations.fetchedAt < trains.fetchedAt ? stations.fetchedAt : trains.fetchedAt,
      stale: stations.stale ?? trains.stale,
    };
    joined.set(stations, { trains, ends, reply });
    return reply;
  },
});
