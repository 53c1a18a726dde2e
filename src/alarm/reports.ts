import { RailError } from '@/src/api/client';
import { disruptionsQuery } from '@/src/api/disruptionsQuery';
import type { FetchOptions } from '@/src/api/purpose';
import { savedOrFetched } from '@/src/api/query';
import { liveQuery } from '@/src/api/trainQueries';
import { trueNowMs } from '@/src/device/clock';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { readReport } from '@/src/domain/alarm/readReport';
import type { ReportNeed } from '@/src/domain/alarm/reportTimes';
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

/** The run's entry in the nationwide list of disruptions. */
export async function listedEntry(run: Run, { mayFetch = true } = {}) {
  const fetched =
    mayFetch && (await orNull(savedOrFetched(disruptionsQuery, { isAutomatic: true })));
  const list = fetched || (await orNull(disruptionsQuery.readSaved()));
  return list?.runs.find((listed) => isSameRun(listed, run)) ?? null;
}

/** The best account of the alarm's run. It is not fresh if asking again soon may get a better one. */
export async function fetchReport(alarm: Alarm, need: ReportNeed) {
  if (!alarm.trainNumber || !alarm.run) return { report: null, isFresh: true };
  const run = { trainNumber: alarm.trainNumber, startDate: alarm.run.startDate };
  const query = liveQuery(run.trainNumber, run.startDate);
  const [{ report, isFresh }, listed] = await Promise.all([
    query.fetch(PURPOSES[need]).then(
      (live) => ({ report: live, isFresh: !live.stale }),
      async (error) => ({
        report: await orNull(query.readSaved()),
        isFresh: error instanceof RailError && error.isFinal,
      }),
    ),
    listedEntry(run),
  ]);
  const schedule = listed && (await orNull(routeQuery(run.trainNumber).readSaved()));
  const status = runStatus({ ...run, schedule, report, listed }, trueNowMs());
  return { report: status && readReport(status, alarm, trueNowMs()), isFresh };
}
