import { useEffect, useMemo } from 'react';
import { useDisruptions } from '@/hooks/useDisruptions';
import { useNow } from '@/hooks/useNow';
import { useRailQuery } from '@/hooks/useRailQuery';
import { useSchedule } from '@/hooks/useSchedule';
import { liveQuery } from '@/src/api/trainQueries';
import { needsDisruptionList, REPORT_FRESH_MS, reportFreshForMs } from '@/src/domain/trip/refresh';
import { standingOf } from '@/src/domain/trip/standing';
import { journeyOf, type Trip } from '@/src/domain/trip/trip';
import { withRoute, withRun } from '@/src/domain/trip/updates';
import { noteRun } from '@/src/queries/tripNews';

/** The trip with its route, its live report and any disruption. A saved trip keeps them too. */
export function useTripRun(base: Trip) {
  const nowMs = useNow();
  const { id, ride, leg } = base;
  const startDate = leg?.startDate ?? ride.boardingDate;
  const route = useSchedule(ride.trainNumber, { startDate, isQuiet: true });
  const schedule = route.data;

  const routed = standingOf(withRoute(base, schedule), nowMs);
  const run = journeyOf(routed.trip);
  const pollMs = reportFreshForMs(routed, nowMs) ?? undefined;
  const live = useRailQuery(
    run && pollMs
      ? { ...liveQuery(run.trainNumber, run.startDate), freshForMs: REPORT_FRESH_MS }
      : null,
    { isQuiet: true, pollMs },
  );
  const report = live.data;
  const findListed = useDisruptions(needsDisruptionList(routed, nowMs));
  const listed = run && findListed(run);

  useEffect(() => void noteRun(id, { schedule, report, listed }), [id, schedule, report, listed]);
  const trip = useMemo(
    () => withRun(base, { schedule, report, listed }, nowMs),
    [base, schedule, report, listed, nowMs],
  );
  return { trip, route, live };
}
