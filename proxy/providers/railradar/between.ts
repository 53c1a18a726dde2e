import { z } from 'zod';
import { clockMinutes, sortedTrains } from '@/src/domain/between/trainList';
import type { BetweenSearch, ListedTrain, TrainsBetween } from '@/src/domain/records/between';
import { shiftRunDays } from '@/src/domain/runDays';
import { addDays, DAY_MIN } from '@/src/domain/time';
import { isSameCity } from '@/src/domain/timetable/cities';
import type { RailRadarCall } from './call';
import { clockField, optionalDayNumber, trainNumberField, trainRows } from './listFields';
import { optionalNumber, optionalText, orNull, stationCodeField } from './routeFields';
import { originRunDays, trainType } from './train';

const endSchema = z.object({
  code: stationCodeField,
  name: optionalText,
  city: optionalText,
  day: optionalDayNumber,
});

const rowSchema = z.object({
  train: z.object({
    number: trainNumberField,
    name: optionalText,
    type: optionalText,
    runDays: orNull(z.array(z.string())),
    runningDaysBitmap: optionalNumber,
  }),
  from: endSchema.extend({ departure: clockField }),
  to: endSchema.extend({ arrival: clockField }),
  distance: optionalNumber,
  duration: optionalNumber,
});
type WireRow = z.infer<typeof rowSchema>;

const replySchema = z.object({ trains: trainRows(rowSchema) });

function durationMinOf({ from, to, duration }: WireRow) {
  if (duration !== null && duration > 0) return Math.round(duration);
  const midnights = Math.max((to.day ?? 1) - (from.day ?? 1), to.arrival < from.departure ? 1 : 0);
  return midnights * DAY_MIN + clockMinutes(to.arrival) - clockMinutes(from.departure);
}

function toListed(row: WireRow, date: string): ListedTrain {
  const { train, from, to } = row;
  const name = train.name ?? train.number;
  return {
    number: train.number,
    name,
    type: trainType({ ...train, name }),
    fromCode: from.code,
    fromName: from.name ?? from.code,
    toCode: to.code,
    toName: to.name ?? to.code,
    departs: from.departure,
    arrives: to.arrival,
    durationMin: durationMinOf(row),
    distanceKm: Math.round(row.distance ?? 0),
    runDays: shiftRunDays(originRunDays(train), (from.day ?? 1) - 1),
    classes: null,
    startDate: from.day === null ? undefined : addDays(date, 1 - from.day),
  };
}

/** One row a train: the one that uses most of the stations that were asked for. */
function closestRows(rows: WireRow[], search: BetweenSearch) {
  const endsMet = ({ from, to }: WireRow) =>
    Number(from.code === search.from) + Number(to.code === search.to);
  const exactRows = rows.filter((row) => endsMet(row) === 2);
  // Within one city, its other stations are another journey altogether.
  const isWithinCity =
    isSameCity(search.from, search.to) ||
    rows.some(({ from, to }) => from.city && from.city === to.city);

  const closest = new Map<string, WireRow>();
  for (const row of isWithinCity ? exactRows : rows) {
    const rival = closest.get(row.train.number);
    if (!rival || endsMet(row) > endsMet(rival)) closest.set(row.train.number, row);
  }
  return [...closest.values()];
}

export async function fetchBetween(
  call: RailRadarCall,
  search: BetweenSearch,
): Promise<TrainsBetween> {
  const { trains } = await call(`/trains/between/${search.from}/${search.to}`, replySchema, {
    date: search.date,
    byCity: true,
  });
  const listed = closestRows(trains, search).map((row) => toListed(row, search.date));
  return { trains: sortedTrains(listed, 'departure') };
}
