import { disruptionsQuery } from '@/src/api/disruptionsQuery';
import type { FetchOptions } from '@/src/api/purpose';
import { readOffline, savedOrFetched } from '@/src/api/query';
import { liveQuery } from '@/src/api/trainQueries';
import { trueNowMs } from '@/src/device/clock';
import type { Disruptions } from '@/src/domain/records/disruptions';
import { isSameRun } from '@/src/domain/run/run';
import { journeyOf, type Trip } from '@/src/domain/trip/trip';
import { withRoute, withRun, type RunSources } from '@/src/domain/trip/updates';
import { allTrips, amendTrip, findTrip } from '@/src/stores/trips';
import { keepRoute, routeQuery } from './routeQuery';

function entryFor(trip: Trip, list: Disruptions | null) {
  const run = journeyOf(trip);
  return run && list?.runs.find((listed) => isSameRun(listed, run));
}

/** Finds a trip's run, and keeps its route for use with no signal. Rejects when there is none. */
export async function attachRoute({ id, ride, leg }: Trip) {
  const guessedDate = leg?.startDate ?? ride.boardingDate;
  const route = await keepRoute(ride.trainNumber, guessedDate);
  await amendTrip(id, (trip) => withRoute(trip, route));

  // The timetable's times can change with the season, between the run's start and the boarding.
  const startDate = findTrip(id)?.leg?.startDate;
  if (!route.timetable || !startDate || startDate === guessedDate) return;
  const dated = await readOffline(routeQuery(ride.trainNumber, startDate));
  await amendTrip(id, (trip) => withRoute(trip, dated));
}

/** Gives a saved trip all that the phone holds of its run. It sends no request. */
export async function noteRun(id: string, { schedule, report, listed }: RunSources = {}) {
  await amendTrip(id, (saved) => withRoute(saved, schedule));
  const trip = findTrip(id);
  const run = trip && journeyOf(trip);
  if (!run) return;
  const sources = {
    schedule: schedule ?? (await readOffline(routeQuery(run.trainNumber, run.startDate))),
    report: report ?? (await liveQuery(run.trainNumber, run.startDate).readSaved()),
    listed: listed ?? entryFor(trip, await disruptionsQuery.readSaved()),
  };
  await amendTrip(id, (saved) => withRun(saved, sources, trueNowMs()));
}

/** One report serves every trip on the run. A saved one will do while it is fresh. */
export async function checkRun(trip: Trip, freshForMs: number, options?: FetchOptions) {
  const run = journeyOf(trip);
  if (!run) return;
  const query = { ...liveQuery(run.trainNumber, run.startDate), freshForMs };
  const report = await savedOrFetched(query, options);
  const onRun = allTrips().filter((other) => {
    const otherRun = journeyOf(other);
    return otherRun && isSameRun(otherRun, run);
  });
  await Promise.all(onRun.map((each) => noteRun(each.id, { report })));
}

/** The nationwide list serves every trip, and its request names none. */
export async function checkDisruptions(options?: FetchOptions) {
  const list = await savedOrFetched(disruptionsQuery, options);
  for (const trip of allTrips()) {
    const listed = entryFor(trip, list);
    if (listed) await noteRun(trip.id, { listed });
  }
}
