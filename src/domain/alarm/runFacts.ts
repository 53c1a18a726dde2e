import { z } from 'zod';
import { dateSchema } from '../records/reply';

export const RUN_CHANGES = ['diverted', 'endsShort', 'cancelled'] as const;
export type RunChange = (typeof RUN_CHANGES)[number];

export const positionSchema = z.object({ lat: z.number(), lng: z.number() });

/** The timetable's part in an alarm. Only `startDate` is known when the route would not load. */
export const linkedRunSchema = z.object({
  startDate: dateSchema,
  leavesAtMs: z.number().nullable(),
  /** The traveller's own station and the departure from it, when they are known. */
  boardingCode: z.string().nullable().catch(null),
  boardsAtMs: z.number().nullable().catch(null),
  /** It was so far off when the alarm was set that the traveller cannot have been on board. */
  isFarOff: z.boolean().catch(false),
  /** The traveller is on no earlier run: a ticket names this one, or they set it at their stop. */
  isCertain: z.boolean().catch(false),
  /** It is a guess, and the run before it may be many hours late. */
  isInDoubt: z.boolean().catch(false),
  /** The times are from the bundled timetable, which the railway may since have revised. */
  isBundled: z.boolean().catch(false),
  /** How many days before this one the train's last few runs started. */
  earlierRunDays: z.array(z.int()).catch([1, 2, 3, 4]),
  dueAtMs: z.number().nullable(),
  /** The earliest arrival that the timetable allows. */
  notBeforeMs: z.number().nullable(),
  /** In a straight line: from the halt before, and from where the traveller boards. */
  lastLegKm: z.number().catch(0),
  rideKm: z.number().catch(0),
  /** Along the route, from the origin. */
  stopKm: z.number().nullable(),
  /** The line from where it first comes near the stop, up to the stop. */
  approach: z.array(positionSchema.extend({ km: z.number(), dueAtMs: z.number().nullable() })),
});
export type LinkedRun = z.infer<typeof linkedRunSchema>;

/** What the train's latest report says about the alarm's stop. */
export const runReportSchema = z.object({
  /** Where the train was last seen: its distance from the stop by rail, and in a straight line. */
  seen: z.object({ atMs: z.number(), km: z.number(), directKm: z.number() }).nullable().catch(null),
  /** The earliest arrival from there. */
  notBeforeMs: z.number().nullable(),
  hasStarted: z.boolean().catch(true),
  expectedAtMs: z.number().nullable(),
  hasReachedStop: z.boolean(),
  reachedAtMs: z.number().nullable().catch(null),
  hasLeftStop: z.boolean().catch(false),
  platform: z.string().nullable().catch(null),
  change: z.enum(RUN_CHANGES).nullable(),
});
export type RunReport = z.infer<typeof runReportSchema>;
