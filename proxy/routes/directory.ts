import { z } from 'zod';
import { directorySchema, type Directory } from '@/src/domain/records/directory';
import { replyOf, type Reply } from '@/src/domain/records/reply';
import { HOUR_MS, istInstant } from '@/src/domain/time';
import { hasCode } from '../errors';
import { namesLookup, trainEndsLookup } from '../data/lookups';
import type { Source } from '../data/source';
import { defineRoute } from './route';

/** The same object while its lists last, so that its megabyte is checked and packed once. */
const joined = new WeakMap<
  object,
  { trains: object; ends: object | null; reply: Reply<Directory> }
>();

/** The directory can do without these, so a list that is broken is asked for once an hour. */
const trainEndsOrNull = (source: Source) =>
  source.get(trainEndsLookup).catch(async (error: unknown) => {
    if (hasCode(error, 'PROVIDER_FAILED', 'PLAN_LACKS_CALL', 'NOT_FOUND'))
      await source.put(trainEndsLookup.key, { fetchedAt: istInstant(source.now()) }, HOUR_MS);
    return null;
  });

export const directoryRoute = defineRoute({
  path: '/v1/directory',
  summary: 'The current names of stations and trains',
  input: z.object({}),
  reply: replyOf(directorySchema),
  async answer(_, source) {
    const [stations, trains, ends] = await Promise.all([
      source.get(namesLookup('stationNames')),
      source.get(namesLookup('trainNames')),
      trainEndsOrNull(source),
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
