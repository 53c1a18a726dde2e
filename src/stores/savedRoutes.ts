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
      // A full disk must not fail a route that arrived.
      learnStations(route.path, route).catch(console.warn);
      return route;
    },
  };
}

/** Rejects when the route is neither saved nor reachable. */
export async function keepRoute(trainNumber: string) {
  const route = await savedOrFetched(routeQuery(trainNumber));
  await kept.write(trainNumber, route);
  return route;
}

export const dropRoute = (trainNumber: string) => kept.remove(trainNumber);
