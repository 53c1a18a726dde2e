import { z } from 'zod';
import type { Position } from '@/src/domain/geo';
import { fractionBetween, interpolate } from '@/src/domain/run/path';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { istDate, SECOND_MS } from '@/src/domain/time';

/** Far beyond any real run. It keeps a slip of the unit from running for ever. */
const LONGEST_JOURNEY_S = 14 * 24 * 3600;

const time = z.number().min(-LONGEST_JOURNEY_S).max(LONGEST_JOURNEY_S);
const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
const code = z.string().trim().toUpperCase().min(1).overwrite(currentStationCode);
const instant = z
  .string()
  .trim()
  .overwrite((text) =>
    text
      .replace(/^(\d{4})[-/.](\d\d)[-/.](\d\d)[T ]/, '$1-$2-$3T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'Expected an instant with its offset, such as 2027-01-04T14:00:00+05:30',
    }),
  );
const spans = z
  .array(z.tuple([time, time]).refine(([from, to]) => from <= to, 'It ends before it starts'))
  .default([]);

const journeySchema = z.object({
  id: z.union([z.string(), z.number()]),
  kind: z.string().optional(),
  startsAt: instant,
  alarm: z.object({
    destCode: code,
    destLat: lat,
    destLng: lng,
    triggerKm: z.int().positive(),
    trainNumber: z.string().nullable().default(null),
  }),
  track: z
    .array(z.tuple([time, lat, lng]))
    .min(1)
    .refine(
      (points) => points.every(([atS], index) => atS >= (points[index - 1]?.[0] ?? atS)),
      'Its times are not in order',
    ),
  stops: z
    .array(z.object({ code, lat, lng, km: z.number(), scheduled: time, actual: time }))
    .default([]),
  noLocation: spans,
  noNetwork: spans,
  reboots: z.array(time).default([]),
  lockedReboots: z.array(time).default([]),
  fixErrorM: z.number().nonnegative().nullish(),
  reportAgeS: time.nonnegative().nullish(),
  runOffsetDays: z.int().min(-7).max(7).nullish(),
  strayFixes: z.array(z.tuple([time, lat, lng, z.number().nonnegative()])).default([]),
  entersAt: time.nullish(),
  arrivesAt: time.nullish(),
});

/** Times are seconds after `startsAt`. */
export type Journey = z.infer<typeof journeySchema>;

function parseLine(line: string): Journey {
  const parsed = journeySchema.safeParse(JSON.parse(line));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Error(`${issue?.path.join('.') || 'the journey'}: ${issue?.message}`);
}

/** One journey a line. Throws an error that names the first bad line. */
export const parseJourneys = (text: string): Journey[] =>
  text.split(/\r\n?|\n/).flatMap((line, index) => {
    try {
      return line.trim() ? [parseLine(line.trim())] : [];
    } catch (error) {
      const hint = error instanceof SyntaxError ? 'expected one JSON object a line. ' : '';
      throw new Error(`line ${index + 1}: ${hint}${(error as Error).message}`);
    }
  });

export const momentMs = (journey: Journey, atS: number) =>
  Date.parse(journey.startsAt) + Math.round(atS * SECOND_MS);

/** The day on which the traveller's run left its origin. */
export const runDate = (journey: Journey) =>
  istDate(momentMs(journey, journey.stops[0]?.scheduled ?? 0));

export function truePosition(track: Journey['track'], atS: number): Position {
  const nextIndex = track.findIndex(([pointS]) => pointS > atS);
  const to = track.at(nextIndex) ?? [0, 0, 0];
  const from = track[nextIndex - 1] ?? to;
  const fraction = fractionBetween(from[0], to[0], atS);
  return { lat: interpolate(from[1], to[1], fraction), lng: interpolate(from[2], to[2], fraction) };
}

export const isWithin = (periods: Journey['noLocation'], atS: number) =>
  periods.some(([from, to]) => atS >= from && atS < to);

/** When the train stops at the station. It does not use the fields that are only for scoring. */
export const endsAtS = ({ stops, alarm, track }: Journey) =>
  stops.findLast((stop) => stop.code === alarm.destCode && stop.actual > 0)?.actual ??
  track.at(-1)?.[0] ??
  0;
