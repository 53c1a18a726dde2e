import { bestAnswer, type RailQuery } from '@/src/api/query';
import { scheduleQuery } from '@/src/api/trainQueries';
import type { Reply } from '@/src/domain/records/reply';
import type { Schedule } from '@/src/domain/records/schedule';
import { savedRoutes } from '@/src/stores/savedRoutes';
import { learnStations } from '@/src/stores/stations';

/** A train's schedule, whose saved copy is the cached one or else a saved journey's. */
export function routeQuery(trainNumber: string, startDate?: string): RailQuery<Reply<Schedule>> {
  const query = scheduleQuery(trainNumber, startDate);
  return {
    ...query,
    readSaved: async () => (await query.readSaved()) ?? savedRoutes.read(trainNumber),
    async fetch(options) {
      const route = await query.fetch(options);
      void learnStations(route.path);
      return route;
    },
  };
}

/** Rejects when the route is not saved, reachable or in the timetable. */
export async function keepRoute(trainNumber: string, startDate?: string) {
  const route = await bestAnswer(routeQuery(trainNumber, startDate));
  // A copy of the timetable's route would pass for the provider's, and outlive a newer timetable.
  if (!route.timetable) await savedRoutes.write(trainNumber, route);
  return route;
}
