import { z } from 'zod';
import { dateSchema, instantSchema } from '../records/reply';
import { istInstant } from '../time';

export const TRIGGER_KMS = [2, 5, 10, 20] as const;
export const DEFAULT_TRIGGER_KM = 5;

/** What a phone needs in order to wake someone, in the order in which it is asked for. */
export const READINESS_ITEMS = [
  'location',
  'locationOn',
  'notifications',
  'doNotDisturb',
  // Before `exactAlarms`, which the exemption brings with it.
  'battery',
  'exactAlarms',
  'fullScreen',
  'volume',
] as const;
export type ReadinessItem = (typeof READINESS_ITEMS)[number];

const RUN_CHANGES = ['diverted', 'endsShort', 'cancelled'] as const;

const ringReasonSchema = z.enum([
  // A good fix inside the circle. Every other reason leaves room for doubt.
  'near',
  // A geofence, or fixes too coarse to be sure of.
  'roughlyNear',
  // Inside the circle, but the line goes a long way round.
  'passingBy',
  // The station lies between two fixes.
  'passed',
  // No position, and the train could be there by now.
  'time',
  ...RUN_CHANGES,
]);
export type RingReason = z.infer<typeof ringReasonSchema>;

const positionSchema = z.object({ lat: z.number(), lng: z.number() });

const fixSchema = positionSchema.extend({
  atMs: z.number(),
  accuracyM: z.number(),
  isMocked: z.boolean().optional(),
  speedKmh: z.number().nullish(),
});
export type Fix = z.infer<typeof fixSchema>;

/** The timetable's part in an alarm. Only `startDate` is known when the route would not load. */
const linkedRunSchema = z.object({
  startDate: dateSchema,
  leavesAtMs: z.number().nullable(),
  /** It was so far off when the alarm was set that the traveller cannot have been on board. */
  isFarOff: z.boolean().catch(false),
  dueAtMs: z.number().nullable(),
  /** The earliest arrival that the timetable allows. */
  notBeforeMs: z.number().nullable(),
  /** Along the route, from the origin. */
  stopKm: z.number().nullable(),
  /** The line from where it first comes near the stop, up to the stop. */
  approach: z.array(positionSchema.extend({ km: z.number(), dueAtMs: z.number().nullable() })),
});
export type LinkedRun = z.infer<typeof linkedRunSchema>;

const runReportSchema = z.object({
  /** The earliest arrival from where the train was last seen. */
  notBeforeMs: z.number().nullable(),
  expectedAtMs: z.number().nullable(),
  hasReachedStop: z.boolean(),
  change: z.enum(RUN_CHANGES).nullable(),
});
export type RunReport = z.infer<typeof runReportSchema>;

/** What an alarm has learnt on the way. A damaged field starts afresh and spares the alarm. */
const watchSchema = z.object({
  lastFix: fixSchema.nullable().catch(null),
  /** Waiting for a second fix to agree. */
  doubtedFix: fixSchema.nullable().catch(null),
  /** `[time, km to the station]`, oldest first. */
  trail: z.array(z.tuple([z.number(), z.number()])).catch([]),
  report: runReportSchema.nullable().catch(null),
  reportAskedAtMs: z.number().nullable().catch(null),
  /** Reasons that the traveller has answered with "Keep watching". */
  heard: z.array(ringReasonSchema).catch([]),
  /** After "Keep watching", only a good fix rings before this time. */
  quietUntilMs: z.number().nullable().catch(null),
  /** What the traveller knows to be missing; null until the first look. */
  missing: z.array(z.enum(READINESS_ITEMS)).nullable().catch(null),
  /** The system would not let tracking restart, and the traveller has been told. */
  isBlocked: z.boolean().catch(false),
});
export type Watch = z.infer<typeof watchSchema>;

export const alarmSchema = z.object({
  id: z.string(),
  /** The first alarm's id. One that takes over after 24 hours keeps it. */
  journeyId: z.string(),
  trainNumber: z.string().nullable(),
  trainName: z.string().nullable().catch(null),
  /** The linked train is one of the sample provider's. */
  isSample: z.boolean().catch(false),
  run: linkedRunSchema.nullable().catch(null),
  destCode: z.string(),
  /** By language, so that ringing never waits for the station list. */
  destNames: z.record(z.string(), z.string()),
  destLat: z.number(),
  destLng: z.number(),
  /** Where a second source puts the station, when the two disagree. */
  otherPosition: positionSchema.nullable(),
  triggerKm: z.int().positive(),
  state: z.enum(['Armed', 'Ringing', 'Snoozed', 'Done', 'Cancelled']),
  createdAt: instantSchema,
  firedAt: instantSchema.nullable(),
  /** Why it last rang; null while Armed. */
  ringReason: ringReasonSchema.nullable(),
  snoozedUntilMs: z.number().nullable(),
  endedAt: instantSchema.nullable(),
  endReason: z.enum(['dismissed', 'cancelled', 'replaced', 'expired', 'continued']).nullable(),
  watch: watchSchema,
});
export type Alarm = z.infer<typeof alarmSchema>;

/** Everything about an alarm but its distance: what Setup holds before it is saved. */
export type AlarmDraft = Pick<
  Alarm,
  | 'trainNumber'
  | 'trainName'
  | 'isSample'
  | 'run'
  | 'destCode'
  | 'destNames'
  | 'destLat'
  | 'destLng'
  | 'otherPosition'
> & { report: RunReport | null };

export function createAlarm(
  { report, ...draft }: AlarmDraft,
  triggerKm: number,
  id: string,
  nowMs: number,
): Alarm {
  return alarmSchema.parse({
    ...draft,
    id,
    journeyId: id,
    triggerKm,
    state: 'Armed',
    createdAt: istInstant(nowMs),
    firedAt: null,
    ringReason: null,
    snoozedUntilMs: null,
    endedAt: null,
    endReason: null,
    watch: { report, reportAskedAtMs: nowMs },
  });
}

/** A past alarm keeps no trace of where the phone has been. */
export const endAlarm = (
  alarm: Alarm,
  endReason: NonNullable<Alarm['endReason']>,
  nowMs: number,
): Alarm => ({
  ...alarm,
  state: endReason === 'cancelled' || endReason === 'replaced' ? 'Cancelled' : 'Done',
  snoozedUntilMs: null,
  endedAt: istInstant(nowMs),
  endReason,
  watch: watchSchema.parse({}),
});

export const withWatch = (alarm: Alarm, change: Partial<Watch>): Alarm => ({
  ...alarm,
  watch: { ...alarm.watch, ...change },
});

export const ring = (alarm: Alarm, ringReason: RingReason, nowMs: number): Alarm => ({
  ...alarm,
  state: 'Ringing',
  firedAt: alarm.state === 'Armed' ? istInstant(nowMs) : alarm.firedAt,
  ringReason,
  snoozedUntilMs: null,
});

/** A ring that may be early makes "Keep watching" its main button. */
export const offersKeepWatching = (reason: RingReason) => reason !== 'near';
