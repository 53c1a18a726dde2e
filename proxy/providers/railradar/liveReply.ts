import { z } from 'zod';
import { dateSchema } from '@/src/domain/records/reply';
import {
  optionalNumber,
  optionalPlatform,
  optionalStationCode,
  optionalText,
  orNull,
  stationCodeField,
} from './routeFields';

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** An instant as epoch milliseconds. One without an offset is in IST, wherever the proxy runs. */
export const optionalMoment = orNull(
  z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT/)
    .transform((text) => Date.parse(HAS_OFFSET.test(text) ? text : `${text}+05:30`))
    .pipe(z.number()),
);

/** `NOT_STARTED` and `not-started` are one word. */
const keyword = z
  .string()
  .overwrite((text) => text.toLowerCase().replace(/[\s_]/g, '-'))
  .default('')
  .catch('');

/** A list that loses only its malformed items. */
const soundItems = <T extends z.ZodType>(item: T) =>
  z
    .array(orNull(item))
    .catch([])
    .transform((items) => items.filter((each) => each !== null));

const rowSchema = z.object({
  sequence: z.int(),
  stationCode: stationCodeField,
  stationName: optionalText,
  isHalt: z.boolean().catch(true),
  status: keyword,
  distance: optionalNumber,
  scheduledArrival: optionalMoment,
  scheduledDeparture: optionalMoment,
  actualArrival: optionalMoment,
  actualDeparture: optionalMoment,
  delayArrival: optionalNumber,
  delayDeparture: optionalNumber,
  provenance: keyword,
  platform: optionalPlatform,
  coachPosition: optionalText,
});
export type WireRow = z.infer<typeof rowSchema>;

const stationSchema = z.object({ code: stationCodeField });

const stretchSchema = z.object({ from: orNull(stationSchema), to: orNull(stationSchema) });

const exceptionSchema = z.object({
  type: keyword,
  message: optionalText,
  diverted: orNull(
    stretchSchema.extend({
      divertedStations: soundItems(rowSchema.extend({ lat: optionalNumber, lng: optionalNumber })),
      skippedStations: soundItems(stationSchema),
    }),
  ),
  partiallyCancelled: orNull(stretchSchema),
  rescheduled: orNull(
    z.object({
      originalTime: optionalText,
      newTime: optionalText,
      delayMinutes: orNull(z.int().min(1).max(1e6)),
    }),
  ),
});
export type WireException = z.infer<typeof exceptionSchema>;

export const exceptionsField = soundItems(exceptionSchema);

export const liveReplySchema = z.object({
  trainNumber: z.string(),
  trainName: optionalText,
  startDate: dateSchema,
  lastUpdatedAt: optionalMoment,
  status: keyword,
  isLive: z.boolean().catch(true),
  trackingMode: keyword,
  delayMinutes: optionalNumber,
  currentLocation: orNull(
    z.object({
      stationCode: optionalStationCode,
      stationName: optionalText,
      sequence: optionalNumber,
      status: keyword,
      distanceFromOriginKm: optionalNumber,
      segmentProgress: optionalNumber,
      speedKmh: optionalNumber,
      isActualPosition: z.boolean().catch(true),
      coordinates: orNull(z.object({ lat: optionalNumber, lng: optionalNumber })),
    }),
  ),
  nextHalt: orNull(z.object({ stationCode: stationCodeField })),
  exceptions: exceptionsField,
  route: soundItems(rowSchema),
});
export type WireLive = z.infer<typeof liveReplySchema>;
