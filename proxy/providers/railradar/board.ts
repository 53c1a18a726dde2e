import { z } from 'zod';
import { byExpectedTime } from '@/src/domain/board/dueTrains';
import type { Board, BoardEntry } from '@/src/domain/records/board';
import { dateSchema } from '@/src/domain/records/reply';
import {
  addDays,
  DAY_MS,
  istDate,
  istInstant,
  istMoment,
  MINUTE_MS,
  minutesBetween,
} from '@/src/domain/time';
import type { RailRadarCall } from './call';
import { clockField, optionalDayNumber, trainNumberField, trainRows } from './listFields';
import { optionalMoment } from './liveReply';
import { soundDelayMin } from './liveStops';
import {
  optionalNumber,
  optionalPlatform,
  optionalText,
  orNull,
  positionOrNulls,
  stationCodeField,
} from './routeFields';

/** More than the two that are shown, so that an ageing copy still fills its window. */
const HOURS_ASKED = 4;

/** A plain code on the board, and an object in the provider's other replies. */
const optionalEnd = orNull(
  z
    .union([z.string(), z.object({ code: z.string() }).transform(({ code }) => code)])
    .pipe(stationCodeField.min(1)),
);

const liveSchema = z.object({
  type: z.string().trim().catch(''),
  startDate: orNull(dateSchema),
  delayMinutes: optionalNumber,
  expectedArrivalTime: optionalMoment,
  expectedDepartureTime: optionalMoment,
  departedAt: optionalMoment,
  platform: optionalPlatform,
});

const rowSchema = z.object({
  train: z.object({
    number: trainNumberField,
    name: optionalText,
    source: optionalEnd,
    destination: optionalEnd,
  }),
  stop: z
    .object({
      arrival: orNull(clockField),
      departure: orNull(clockField),
      day: optionalDayNumber,
      isHalt: z.boolean().catch(true),
      platform: optionalPlatform,
    })
    .refine(({ arrival, departure }) => arrival ?? departure),
  live: liveSchema.catch(() => liveSchema.parse({})),
});
type WireRow = z.infer<typeof rowSchema>;

const replySchema = z.object({
  station: orNull(z.object({ name: optionalText, lat: optionalNumber, lng: optionalNumber })),
  trains: trainRows(rowSchema),
});

function stateOf({ live }: WireRow): BoardEntry['state'] {
  if (/cancel/i.test(live.type)) return 'cancelled';
  return /^at.station$/i.test(live.type) ? 'atPlatform' : 'due';
}

/** An untracked local is sometimes called departed, with a time of leaving that is still ahead. */
const hasLeft = ({ live }: WireRow, nowMs: number) =>
  /^departed$/i.test(live.type) && (live.departedAt ?? nowMs) <= nowMs + MINUTE_MS;

/** A row that names no run belongs to the one that is here nearest to its forecast, or to now. */
function startDateOf({ stop, live }: WireRow, nowMs: number) {
  if (live.startDate) return live.startDate;
  const hereMs = live.expectedArrivalTime ?? live.expectedDepartureTime ?? nowMs;
  const dueMs = hereMs - (live.delayMinutes ?? 0) * MINUTE_MS;
  const sameDayMs = istMoment(istDate(dueMs), stop.arrival ?? stop.departure ?? undefined);
  return addDays(istDate(dueMs), Math.round((dueMs - sameDayMs) / DAY_MS) - ((stop.day ?? 1) - 1));
}

function timetabled({ stop: { arrival, departure, day }, live }: WireRow, startDate: string) {
  const momentOf = (clock: string | null) =>
    istMoment(startDate, clock ?? undefined, (day ?? 1) - 1);
  const [inMs, outMs] = [momentOf(arrival ?? departure), momentOf(departure ?? arrival)];
  if (outMs >= inMs) return { inMs, outMs };
  // A halt across midnight has two days and one day number. The forecast tells which it is.
  const isDayOfDeparture = inMs - (live.expectedArrivalTime ?? inMs) > DAY_MS / 2;
  return isDayOfDeparture ? { inMs: inMs - DAY_MS, outMs } : { inMs, outMs: outMs + DAY_MS };
}

/** Minutes late coming in and going out. A train can come on time and then be held. */
function delays(row: WireRow, { inMs, outMs }: ReturnType<typeof timetabled>, nowMs: number) {
  const { delayMinutes, expectedArrivalTime, expectedDepartureTime } = row.live;
  const lateBy = (scheduledMs: number, forecastMs: number | null) =>
    forecastMs === null ? null : soundDelayMin(minutesBetween(scheduledMs, forecastMs));
  const statedMin = soundDelayMin(delayMinutes) ?? 0;
  const forecastOutMin = lateBy(outMs, expectedDepartureTime);
  const inMin = lateBy(inMs, expectedArrivalTime) ?? forecastOutMin ?? statedMin;
  const outMin = Math.max(forecastOutMin ?? inMin, inMin - minutesBetween(inMs, outMs));
  const isForecastUsable = forecastOutMin !== null && outMs + outMin * MINUTE_MS >= nowMs;
  const isHeld = stateOf(row) === 'atPlatform' && !isForecastUsable;
  return { inMin, outMin: isHeld ? Math.max(outMin, statedMin) : outMin };
}

function toEntry(row: WireRow, stationCode: string, nowMs: number): BoardEntry {
  const { train, stop, live } = row;
  const state = stateOf(row);
  const startDate = startDateOf(row, nowMs);
  const times = timetabled(row, startDate);
  const { inMin, outMin } = delays(row, times, nowMs);

  // Some rows repeat their one time in both fields. A ring service starts and ends here.
  const isRing = train.source === train.destination;
  const startsHere = !stop.arrival || (!isRing && train.source === stationCode);
  const endsHere = !stop.departure || (!isRing && train.destination === stationCode);
  const isHeld = outMin > inMin && times.inMs + inMin * MINUTE_MS < nowMs;
  const leavesNext = !endsHere && (startsHere || state === 'atPlatform' || isHeld);
  const [scheduledMs, lateMin] = leavesNext ? [times.outMs, outMin] : [times.inMs, inMin];
  // An untracked train comes as "not-started", with delay 0 and the timetable as its forecast.
  const isTracked = state === 'atPlatform' || /^upcoming$/i.test(live.type);
  const isDelayKnown = lateMin > 0 || (isTracked && live.delayMinutes !== null);

  return {
    trainNumber: train.number,
    name: train.name ?? train.number,
    startDate,
    schTime: istInstant(scheduledMs),
    expTime: istInstant(scheduledMs + lateMin * MINUTE_MS),
    delayMin: isDelayKnown && state !== 'cancelled' ? lateMin : null,
    platform: live.platform ?? stop.platform,
    state,
    startsHere,
    schDep: endsHere ? null : istInstant(times.outMs),
    expDep: endsHere ? null : istInstant(times.outMs + outMin * MINUTE_MS),
    fromCode: train.source,
    toCode: train.destination,
  };
}

/** Where one call of a run is listed twice, the row that has a report is kept. */
function withoutRepeats(entries: BoardEntry[]) {
  const byCall = new Map<string, BoardEntry>();
  for (const entry of entries) {
    const call = `${entry.trainNumber} ${entry.schDep ?? entry.schTime}`;
    const kept = byCall.get(call);
    if (!kept || (kept.state === 'due' && kept.delayMin === null)) byCall.set(call, entry);
  }
  return [...byCall.values()];
}

/** `entries` holds every train that has not left, by expected time. The route cuts it to two hours. */
export async function fetchBoard(
  call: RailRadarCall,
  stationCode: string,
  nowMs: number,
): Promise<Board> {
  const { station, trains } = await call(`/stations/${stationCode}/live`, replySchema, {
    hours: HOURS_ASKED,
  });
  const entriesWhere = (isGone: boolean) =>
    trains
      .filter((row) => row.stop.isHalt && hasLeft(row, nowMs) === isGone)
      .map((row) => toEntry(row, stationCode, nowMs));
  return {
    station: { code: stationCode, name: station?.name ?? stationCode, ...positionOrNulls(station) },
    entries: withoutRepeats(entriesWhere(false)).sort(byExpectedTime),
    departed: entriesWhere(true).flatMap(({ trainNumber, schDep }) =>
      schDep ? { trainNumber, schDep } : [],
    ),
  };
}
