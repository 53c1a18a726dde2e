import { savedOrFetched, type RailQuery } from '@/src/api/query';
import { scheduleQuery, scheduleReplySchema } from '@/src/api/trainQueries';
import { collection } from '@/src/device/storage';
import type { Reply } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import { learnStations } from './stations';

/** Routes that a saved journey needs with no signal. The response cache could evict them. */
const kept = collection('routes', scheduleReplySchema);

/** A train's schedule, whose saved copy is the cached one or else the kept one. */
export function routeQuery(trainNumber: string): RailQuery<Reply<Schedule>> {
  const query = scheduleQuery(trainNumber);
  return {
    ...query,
    readSaved: async () => (await query.readSaved()) ?? kept.read(trainNumber),
    async fetch(options) {
      const route = await query.fetch(options);
      void learnStations(route.path, route);
      return route;
    },
  };
}

/** Rejects when the route is neither saved nor reachable. */
export async function keepRoute(trainNumber: string) {
  const query = routeQuery(trainNumber);
  const route = await savedOrFetched(query).catch(
    async (error) => (await query.readSaved()) ?? Promise.reject(error),
  );
  await kept.write(trainNumber, route);
  return route;
}

/** Resolves to its own undo, which needs no signal. */
export async function dropRoute(trainNumber: string) {
  const route = await kept.read(trainNumber);
  await kept.remove(trainNumber);
  return async () => {
    if (route) await kept.write(trainNumber, route);
  };
}
