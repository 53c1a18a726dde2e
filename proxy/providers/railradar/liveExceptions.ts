import { missedHalts } from '@/src/domain/missedHalts';
import { DAY_MS, HOUR_MS, istDate, istMoment, MINUTE_MS } from '@/src/domain/time';
import type { Disruption } from './exceptions';
import type { WireLive, WireRow } from './liveReply';

export type RunRow = WireRow & { isSkipped: boolean };

/** A departure forecast this far beyond both the timetable and the report is a new time. */
const UNANNOUNCED_RESCHEDULE_MS = HOUR_MS;

/** The route as this run takes it: a diversion's places put in, and those it misses marked. */
export function routeAsRun({ route, exceptions }: WireLive, disruption: Disruption): RunRow[] {
  const diversions = exceptions.flatMap(({ diverted }) => diverted ?? []);
  const added = diversions.flatMap((each) => each.divertedStations.map((row) => row.stationCode));

  const rows = [...route];
  const indexOf = (code?: string) => rows.findIndex((row) => row.stationCode === code);
  const isBypassedBefore = (place: WireRow, row?: WireRow) =>
    row !== undefined &&
    (row.status === 'diverted' || disruption.skippedCodes.includes(row.stationCode)) &&
    (row.distance ?? Infinity) < (place.distance ?? 0);
  for (const { from, divertedStations } of diversions) {
    let index = indexOf(from?.code) + 1;
    if (index === 0) continue;
    // Each goes among the places that are bypassed, so that distances stay in order.
    for (const place of divertedStations.filter((row) => indexOf(row.stationCode) < 0)) {
      while (isBypassedBefore(place, rows[index])) index++;
      rows.splice(index++, 0, place);
    }
  }

  // Here a diversion lists its own places, and the run's state covers a full cancellation.
  const missed = missedHalts(
    { ...disruption, kinds: [], diversions: [] },
    rows.map((row) => row.stationCode),
  );
  let sequence = 0;
  return rows.map((row, index) => {
    // A diversion numbers its places afresh, so its numbers can repeat the route's.
    sequence = Math.max(row.sequence, sequence + 1);
    const isSkipped =
      row.status === 'cancelled' ||
      missed[index] === true ||
      (row.status === 'diverted' && !added.includes(row.stationCode));
    // The new field comes first: V8 is several times slower to add one after a spread.
    return { isSkipped, ...row, sequence };
  });
}

/** "Rescheduled to 19:00", with no date: the first such time after the timetable's. */
function clockTimeIn(notices: string[], scheduledMs: number) {
  const [, hours, minutes] =
    [...notices.join(' ').matchAll(/\b(?:to|at) (\d\d?):([0-5]\d)(?! ?[ap]m)/gi)].at(-1) ?? [];
  if (!hours) return null;
  const sameDayMs =
    istMoment(istDate(scheduledMs)) + Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  return sameDayMs < scheduledMs ? sameDayMs + DAY_MS : sameDayMs;
}

export function rescheduling(
  { route: [origin], status, lastUpdatedAt }: WireLive,
  { kinds, rescheduledTo, rescheduledByMin, notices }: Disruption,
) {
  const isAnnounced = kinds.includes('rescheduled');
  const scheduledMs = origin?.scheduledDeparture;
  if (!scheduledMs) return { isRescheduled: isAnnounced, departureMs: null };

  const forecastMs = status === 'not-started' ? origin.actualDeparture : null;
  const slipMs = (forecastMs ?? 0) - Math.max(scheduledMs, lastUpdatedAt ?? Infinity);
  const isRescheduled = isAnnounced || slipMs >= UNANNOUNCED_RESCHEDULE_MS;

  // A bare clock time comes last, since it cannot tell 2 hours late from 26.
  const departureMs = [
    rescheduledByMin && scheduledMs + rescheduledByMin * MINUTE_MS,
    rescheduledTo === null ? null : Date.parse(rescheduledTo),
    forecastMs,
    clockTimeIn(notices, scheduledMs),
  ].find((candidateMs) => isRescheduled && candidateMs !== null && candidateMs > scheduledMs);

  return { isRescheduled, departureMs: departureMs ?? null };
}
