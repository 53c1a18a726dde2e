import { savedOrFetched, type RailQuery } from '@/src/api/query';
import { scheduleQuery } from '@/src/api/trainQueries';
import type { Reply } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import { savedRoutes } from '@/src/stores/savedRoutes';
import { learnStations } from '@/src/stores/stations';

/** A train's schedule, whose saved copy is the cached one or else a saved journey's. */
export function routeQuery(trainNumber: string): RailQuery<Reply<Schedule>> {
  const query = scheduleQuery(trainNumber);
  return {
    ...query,
    readSaved: async () => (await query.readSaved()) ?? savedRoutes.read(trainNumber),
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
  await savedRoutes.write(trainNumber, route);
  return route;
}
