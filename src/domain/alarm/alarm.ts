import { z } from 'zod';
import { instantSchema } from '../records/reply';
import { currentCodeSchema } from '../stations/currentStationInput';
import { istInstant } from '../time';
import {
  linkedRunSchema,
  positionSchema,
  RUN_CHANGES,
  runReportSchema,
  type RunReport,
} from './runFacts';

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

const ringReasonSchema = z.enum([
  // A good fix inside the circle. Every other reason leaves room for doubt.
  'near',
  // A geofence, or fixes too coarse to be sure of.
  'roughlyNear',
  // Inside the circle, but the line goes a long way round.
  'passingBy',
  // The phone has gone beyond the station.
  'passed',
  // No position, and the train could be there by now.
  'time',
  // No position, and the train is reported inside the circle, at the stop or beyond it.
  'reportedNear',
  'reportedAt',
  'reportedPassed',
  ...RUN_CHANGES,
]);
export type RingReason = z.infer<typeof ringReasonSchema>;

const fixSchema = positionSchema.extend({
  atMs: z.number(),
  accuracyM: z.number(),
  isMocked: z.boolean().optional(),
  speedKmh: z.number().nullish(),
});
export type Fix = z.infer<typeof fixSchema>;

/** What an alarm has learnt on the way. A damaged field starts afresh and spares the alarm. */
const watchSchema = z.object({
  lastFix: fixSchema.nullable().catch(null),
  /** Waiting for a second fix to agree. */
  doubtedFix: fixSchema.nullable().catch(null),
  /** `[time, km to the station]`, oldest first. */
  trail: z.array(z.tuple([z.number(), z.number()])).catch([]),
  /** The same for the last few fixes, which give the present speed. */
  recent: z.array(z.tuple([z.number(), z.number()])).catch([]),
  /** The closest that the phone has come to the station since it began to ring. */
  nearestKm: z.number().nullable().catch(null),
  report: runReportSchema.nullable().catch(null),
  reportAskedAtMs: z.number().nullable().catch(null),
  /** Requests since the last fresh report. */
  reportTries: z.int().catch(0),
  /** The reported train was behind the moving phone, so it may not be the traveller's. */
  isReportDoubted: z.boolean().catch(false),
  /** Reasons that the traveller has answered with "Keep watching". Stored alarms fix the name. */
  heard: z.array(ringReasonSchema).catch([]),
  /** After "Keep watching", the next ring by time. Any news of the train cancels it. */
  quietUntilMs: z.number().nullable().catch(null),
  /** How many rings of this journey the traveller has answered. */
  answeredRings: z.int().catch(0),
  isExpiryAnnounced: z.boolean().catch(false),
  /** The correction to the phone's clock that was in force when these times were noted. */
  clockOffsetMs: z.number().nullable().catch(null),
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
  destCode: currentCodeSchema,
  /** By language, so that ringing never waits for the station list. */
  destNames: z.record(z.string(), z.string()),
  /** Null for a station with no position, whose alarm goes by the linked run alone. */
  destLat: z.number().nullable(),
  destLng: z.number().nullable(),
  /** Where a second source puts the station, when the two disagree. */
  otherPosition: positionSchema.nullable(),
  triggerKm: z.int().positive(),
  /** Its owner is meeting the train, so their own position says nothing. */
  isMeeting: z.boolean().catch(false),
  /** Set on a successor: when the ring that may have been early was dismissed. */
  dismissedAtMs: z.number().nullable().catch(null),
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
> & { report: RunReport | null; isMeeting?: boolean };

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
    watch: { report, reportAskedAtMs: nowMs, reportTries: report ? 0 : 1 },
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

/** Otherwise the train's reports and timetable decide, and the phone is not tracked. */
export const usesLocation = ({ destLat, isMeeting }: Pick<AlarmDraft, 'destLat' | 'isMeeting'>) =>
  destLat !== null && !isMeeting;

export const isSuccessor = ({ dismissedAtMs }: Alarm) => dismissedAtMs !== null;

export const keptWatchingAfter = ({ watch }: Alarm, reason: RingReason) =>
  watch.heard.includes(reason);
