import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { unhurried } from '@/src/api/purpose';
import { liveQuery } from '@/src/api/trainQueries';
import { disruptionOf } from '@/src/domain/run/disruption';
import type { JourneyLink, JourneyParams } from '@/src/domain/run/link';
import { runChoices, runsAround } from '@/src/domain/run/nearbyRuns';
import { hasEnded } from '@/src/domain/run/progress';
import { mayStartOn } from '@/src/domain/run/run';
import { runStatus, type RunStatus } from '@/src/domain/run/status';
import { istMoment, MINUTE_MS, wholeMinute } from '@/src/domain/time';
import { savedReports } from '@/src/queries/findRun';
import { routeQuery } from '@/src/queries/routeQuery';
import { useDisruptions } from './useDisruptions';
import { useNow } from './useNow';
import { useOwnStations } from './useOwnStations';
import { useRailQuery } from './useRailQuery';
import { useRunNotes } from './useRunNotes';
import { useStartDate, useStartDateFromReport } from './useStartDate';

const NO_REPORTS: RunStatus[] = [];
/** Well short of the age at which a report is called old. */
const UNHURRIED_AGE_MS = 5 * MINUTE_MS;

interface Reporting {
  pollMs: number;
  /** The proxy may answer a refresh with an older copy. */
  isUnhurried: boolean;
  /** A screen that is about the route asks for no report until the run is due out. */
  subject: 'report' | 'route';
}

/** The journey that a link means, with all that is known of its run. */
export function useJourney(
  link: JourneyLink,
  onChange: (params: JourneyParams) => void,
  { pollMs, isUnhurried, subject }: Reporting,
) {
  const { trainNumber } = link;
  const nowMs = useNow();
  const minuteMs = wholeMinute(nowMs);
  // The route is asked for until it is saved, as it will be needed with no signal.
  const route = useRailQuery(
    routeQuery(trainNumber, link.startDate ?? link.boardingDate ?? undefined),
    { isQuiet: subject === 'report', pollMs: (fetched) => (fetched ? false : MINUTE_MS) },
  );
  const schedule = route.data;
  const { data: saved = NO_REPORTS } = useQuery({
    queryKey: ['savedReports', trainNumber, link.startDate],
    queryFn: schedule ? () => savedReports(schedule) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const onChoose = (date: string) => onChange({ date, boards: undefined });
  const { startDate: askedDate, isDeciding } = useStartDate(link, {
    route,
    savedReports: saved,
    nowMs,
    onChoose,
  });
  const isDueOut = schedule !== null && nowMs >= istMoment(askedDate, schedule.train.departs);
  const isAsking = !isDeciding && (subject === 'report' || isDueOut);
  const query = isAsking ? liveQuery(trainNumber, askedDate) : null;
  const result = useRailQuery(query && isUnhurried ? unhurried(query, UNHURRIED_AGE_MS) : query, {
    pollMs: (latest) => (latest && hasEnded(latest) ? false : pollMs),
  });
  const report = result.data ?? saved.find(({ startDate }) => startDate === askedDate) ?? null;
  useStartDateFromReport(link, report, onChoose);
  // Should the provider answer with another day's run, that run is named as what it is.
  const startDate = report?.startDate ?? askedDate;
  const run = { trainNumber, startDate };

  const isAwaitingReport = isAsking && !report && !result.error && !result.isOffline;
  const isRestDay = schedule !== null && !mayStartOn(schedule, startDate);
  // The provider has the last word on a day that the timetable gives no run.
  const doesNotRun =
    !report && (result.error?.kind === 'doesNotRun' || (isRestDay && !isAwaitingReport));
  const mayUseTimetable = !isDeciding && !result.isRestoring && !isRestDay && !doesNotRun;

  const findListed = useDisruptions(schedule !== null);
  const listed = findListed(run);
  const status = useMemo(
    () =>
      report || mayUseTimetable
        ? runStatus({ startDate, schedule, report, listed }, minuteMs)
        : null,
    [mayUseTimetable, startDate, schedule, report, listed, minuteMs],
  );

  const reports = useMemo(() => {
    if (!schedule) return NO_REPORTS;
    const others = runsAround(schedule, { reports: saved }, minuteMs).flatMap((other) => {
      const known = {
        ...other,
        report: other.status,
        listed: findListed({ ...other, trainNumber }),
      };
      return ((known.report ?? known.listed) && runStatus({ ...known, schedule }, minuteMs)) ?? [];
    });
    return status ? [status, ...others] : others;
  }, [schedule, saved, findListed, trainNumber, status, minuteMs]);

  const stops = status?.stops.length ? status.stops : (schedule?.stops ?? []);
  const stations = useOwnStations(run, link, stops, onChange);
  const choices = schedule && runChoices(schedule, { reports, chosenDate: startDate }, nowMs);

  return {
    ...stations,
    ...run,
    nowMs,
    isDeciding,
    route,
    schedule,
    stops,
    result,
    isAwaitingReport,
    doesNotRun: doesNotRun && !isDeciding,
    status: isDeciding ? null : status,
    disruption: isDeciding ? null : disruptionOf(status),
    reports,
    choices,
    notes: useRunNotes(run, result.data),
    isSample: Boolean(result.data?.sample ?? schedule?.sample),
  };
}

export type OpenJourney = ReturnType<typeof useJourney>;
