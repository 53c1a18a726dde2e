import { z } from 'zod';
import type { Board, BoardEntry } from '@/src/domain/records/board';
import { dateSchema } from '@/src/domain/records/reply';
import { DAY_MS, istInstant, istMoment, MINUTE_MS, minutesBetween } from '@/src/domain/time';
import type { RailRadarCall } from './call';
import { clockField, optionalDayNumber, trainRows } from './listFields';
import { optionalMoment } from './liveReply';
import { soundDelayMin } from './liveStops';
import {
  optionalNumber,
  optionalPlatform,
  optionalStationCode,
  optionalText,
  orNull,
  positionOrNulls,
} from './routeFields';

/** More than the two that are shown, so that an ageing copy still fills its window. */
const HOURS_ASKED = 4;

const rowSchema = z.object({
  train: z.object({
    number: z.string(),
    name: optionalText,
    source: optionalStationCode,
    destination: optionalStationCode,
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
  live: z.object({
    type: z.string().catch(''),
    startDate: dateSchema,
    delayMinutes: optionalNumber,
    expectedArrivalTime: optionalMoment,
    expectedDepartureTime: optionalMoment,
    platform: optionalPlatform,
  }),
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

function timetabled({ stop: { arrival, departure, day }, live }: WireRow) {
  const momentOf = (clock: string | null) =>
    istMoment(live.startDate, clock ?? undefined, (day ?? 1) - 1);
  const [dueMs, outMs] = [momentOf(arrival ?? departure), momentOf(departure ?? arrival)];
  if (outMs >= dueMs) return { dueMs, haltMs: outMs - dueMs };
  // A halt across midnight has two days and one day number. The forecast tells which it is.
  const isDayOfDeparture = dueMs - (live.expectedArrivalTime ?? dueMs) > DAY_MS / 2;
  return { dueMs: isDayOfDeparture ? dueMs - DAY_MS : dueMs, haltMs: outMs + DAY_MS - dueMs };
}

function toEntry(row: WireRow): BoardEntry {
  const { train, stop, live } = row;
  const state = stateOf(row);
  const { dueMs, haltMs } = timetabled(row);
  const forecastMs = stop.arrival ? live.expectedArrivalTime : live.expectedDepartureTime;
  const lateMin =
    soundDelayMin(forecastMs === null ? live.delayMinutes : minutesBetween(dueMs, forecastMs)) ?? 0;
  const expectedMs = dueMs + lateMin * MINUTE_MS;
  const leavesMs = Math.max(expectedMs, live.expectedDepartureTime ?? expectedMs + haltMs);
  // An untracked train comes as "not-started", with delay 0 and the timetable as its forecast.
  const isTracked = state === 'atPlatform' || /^upcoming$/i.test(live.type);
  const isDelayKnown = lateMin > 0 || (isTracked && live.delayMinutes !== null);

  return {
    trainNumber: train.number,
    name: train.name ?? train.number,
    startDate: live.startDate,
    schTime: istInstant(dueMs),
    expTime: istInstant(expectedMs),
    delayMin: isDelayKnown && state !== 'cancelled' ? lateMin : null,
    platform: live.platform ?? stop.platform,
    state,
    startsHere: stop.arrival === null,
    expDep: stop.departure && istInstant(leavesMs),
    fromCode: train.source,
    toCode: train.destination,
  };
}

/** Every train that has not left, by expected time. The route cuts the list to two hours. */
export async function fetchBoard(call: RailRadarCall, stationCode: string): Promise<Board> {
  const { station, trains } = await call(`/stations/${stationCode}/live`, replySchema, {
    hours: HOURS_ASKED,
  });
  return {
    station: { code: stationCode, name: station?.name ?? stationCode, ...positionOrNulls(station) },
    entries: trains
      .filter(({ stop, live }) => stop.isHalt && !/^departed$/i.test(live.type))
      .map(toEntry)
      .sort((a, b) => Date.parse(a.expTime) - Date.parse(b.expTime)),
  };
}
