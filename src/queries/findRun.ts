import { trueNowMs } from '@/src/device/clock';
import type { Schedule } from '@/src/domain/records/schedule';
import { likeliestRun, type Clues } from '@/src/domain/run/choice';
import { runsAround } from '@/src/domain/run/nearbyRuns';
import { runStatus } from '@/src/domain/run/status';
import { istDate } from '@/src/domain/time';
import { RailError } from '@/src/api/client';
import { liveQuery } from '@/src/api/trainQueries';

/** The reports of a train's recent runs that are on the phone. */
export async function savedReports(schedule: Schedule) {
  const nowMs = trueNowMs();
  const reports = await Promise.all(
    runsAround(schedule, {}, nowMs)
      .filter(({ startDate }) => startDate <= istDate(nowMs))
      .map(({ startDate }) =>
        liveQuery(schedule.train.number, startDate)
          .readSaved()
          .catch(() => null),
      ),
  );
  return reports.flatMap(
    (report) => (report && runStatus({ startDate: report.startDate, report }, nowMs)) ?? [],
  );
}

/**
 * The run that a person means, after asking about any earlier one that may be running late.
 * `isInDoubt` says that such a run could not be asked about.
 */
export async function findRun(schedule: Schedule, clues: Omit<Clues, 'reports'>) {
  let reports = await savedReports(schedule);
  const askedDates = new Set<string>();
  for (;;) {
    const { startDate, doubtDate } = likeliestRun(schedule, { ...clues, reports }, trueNowMs());
    if (!doubtDate || askedDates.has(doubtDate)) return { startDate, isInDoubt: false };
    askedDates.add(doubtDate);
    try {
      const report = await liveQuery(schedule.train.number, doubtDate).fetch();
      const status = runStatus({ startDate: doubtDate, report }, trueNowMs());
      if (status) reports = [status, ...reports];
    } catch (error) {
      return { startDate, isInDoubt: !(error instanceof RailError && error.isFinal) };
    }
  }
}
