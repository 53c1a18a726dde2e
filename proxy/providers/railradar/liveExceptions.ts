import { DAY_MS, HOUR_MS, istDate, istMoment, MINUTE_MS } from '@/src/domain/time';
import { optionalMoment, type WireLive, type WireRow } from './liveReply';

export type RunRow = WireRow & { isSkipped: boolean };

/** A departure forecast this far beyond both the timetable and the report is a new time. */
const UNANNOUNCED_RESCHEDULE_MS = HOUR_MS;

/** The route as this run takes it: a diversion's places put in, and those it misses marked. */
export function routeAsRun({ route, exceptions }: WireLive): RunRow[] {
  const diversions = exceptions.flatMap(({ diverted }) => diverted ?? []);
  const added = diversions.flatMap((each) => each.divertedStations.map((row) => row.stationCode));
  const missed = diversions.flatMap((each) => each.skippedStations.map(({ code }) => code));

  const rows = [...route];
  const indexOf = (code?: string) => rows.findIndex((row) => row.stationCode === code);
  for (const { from, divertedStations } of diversions) {
    const unlisted = divertedStations.filter((row) => indexOf(row.stationCode) < 0);
    if (indexOf(from?.code) >= 0) rows.splice(indexOf(from?.code) + 1, 0, ...unlisted);
  }

  let sequence = 0;
  return rows.map((row) => {
    // A diversion numbers its places afresh, so its numbers can repeat the route's.
    sequence = Math.max(row.sequence, sequence + 1);
    const isSkipped =
      row.status === 'cancelled' ||
      missed.includes(row.stationCode) ||
      (row.status === 'diverted' && !added.includes(row.stationCode));
    // The new field comes first: V8 is several times slower to add one after a spread.
    return { isSkipped, ...row, sequence };
  });
}

/** The railway words it both ways: "rescheduled to 19:00" and "rescheduled by 02:30 hrs". */
function departureInMessage(message: string, scheduledMs: number) {
  const [, word, hours = '', minutes = ''] =
    [...message.matchAll(/\b(to|at|by) (\d\d?):([0-5]\d)(?! ?[ap]m)/gi)].at(-1) ?? [];
  if (!word) return null;
  const spanMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  if (word.toLowerCase() === 'by') return scheduledMs + spanMs;
  const sameDayMs = istMoment(istDate(scheduledMs)) + spanMs;
  return sameDayMs < scheduledMs ? sameDayMs + DAY_MS : sameDayMs;
}

export function rescheduling({ route: [origin], exceptions, status, lastUpdatedAt }: WireLive) {
  const notice = exceptions.find(({ type }) => type === 'rescheduled');
  const scheduledMs = origin?.scheduledDeparture;
  if (!scheduledMs) return { isRescheduled: Boolean(notice), departureMs: null };

  const forecastMs = status === 'not-started' ? origin.actualDeparture : null;
  const slipMs = (forecastMs ?? 0) - Math.max(scheduledMs, lastUpdatedAt ?? Infinity);
  const isRescheduled = Boolean(notice) || slipMs >= UNANNOUNCED_RESCHEDULE_MS;

  // The fields of `rescheduled` are undocumented, so the latest instant among them is taken.
  const announced = Object.values(notice?.rescheduled ?? {}).map(
    (value) => optionalMoment.parse(value) ?? 0,
  );
  const departureMs = [
    Math.max(0, ...announced),
    forecastMs,
    departureInMessage(notice?.message ?? '', scheduledMs),
  ].find((candidateMs) => isRescheduled && candidateMs !== null && candidateMs > scheduledMs);

  return { isRescheduled, departureMs: departureMs ?? null };
}
