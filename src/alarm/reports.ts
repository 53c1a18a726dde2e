import { RailError } from '@/src/api/client';
import { disruptionsQuery } from '@/src/api/disruptionsQuery';
import type { FetchOptions } from '@/src/api/purpose';
import { readOffline, savedOrFetched } from '@/src/api/query';
import { isSampleWorld } from '@/src/api/service';
import { liveQuery } from '@/src/api/trainQueries';
import { trueNowMs } from '@/src/device/clock';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { readReport } from '@/src/domain/alarm/readReport';
import type { ReportNeed } from '@/src/domain/alarm/reportTimes';
import type { Provenance } from '@/src/domain/records/reply';
import { isSameRun, type Run } from '@/src/domain/run/run';
import { runStatus } from '@/src/domain/run/status';
import { MINUTE_MS } from '@/src/domain/time';
import { routeQuery } from '@/src/queries/routeQuery';

const PURPOSES: Record<ReportNeed, FetchOptions> = {
  urgent: { isForAlarm: true },
  routine: { isAutomatic: true, maxAgeMs: 15 * MINUTE_MS },
};

/** No signal is the normal case on a train. */
const orNull = <T>(answer: Promise<T>) => answer.catch(() => null);

/** A sample train's report says nothing of a real train with its number, nor the other way round. */
const ofWorld = <T extends Provenance>(reply: T | null, isSample: boolean) =>
  Boolean(reply?.sample) === isSample ? reply : null;

/** The run's entry in the nationwide list of disruptions. */
export async function listedEntry(run: Run, isSample: boolean, { mayFetch = true } = {}) {
  const fetched =
    mayFetch && (await orNull(savedOrFetched(disruptionsQuery, { isAutomatic: true })));
  const list = fetched || (await orNull(disruptionsQuery.readSaved()));
  return ofWorld(list, isSample)?.runs.find((listed) => isSameRun(listed, run)) ?? null;
}

/** The best account of the alarm's run. It is not fresh if asking again soon may get a better one. */
export async function fetchReport(alarm: Alarm, need: ReportNeed) {
  if (!alarm.trainNumber || !alarm.run) return { report: null, isFresh: true };
  if (isSampleWorld() && !alarm.isSample) return { report: null, isFresh: false };
  const run = { trainNumber: alarm.trainNumber, startDate: alarm.run.startDate };
  const query = liveQuery(run.trainNumber, run.startDate);
  const [{ live, isFresh }, listed] = await Promise.all([
    query.fetch(PURPOSES[need]).then(
      (reply) => ({ live: reply, isFresh: !reply.stale }),
      async (error) => ({
        live: await orNull(query.readSaved()),
        isFresh: error instanceof RailError && error.isFinal,
      }),
    ),
    listedEntry(run, alarm.isSample),
  ]);
  const schedule = listed && (await readOffline(routeQuery(run.trainNumber, run.startDate)));
  const report = ofWorld(live, alarm.isSample);
  const status = runStatus({ ...run, schedule, report, listed }, trueNowMs());
  return { report: status && readReport(status, alarm, trueNowMs()), isFresh };
}
