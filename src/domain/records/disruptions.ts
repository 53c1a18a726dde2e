import { z } from 'zod';
import { dateSchema, instantSchema } from './reply';

/** Gravest first. */
export const DISRUPTION_KINDS = [
  'cancelled',
  'partlyCancelled',
  'diverted',
  'rescheduled',
] as const;
export type DisruptionKind = (typeof DISRUPTION_KINDS)[number];

/** Its ends need not be halts. */
const stretchSchema = z.object({ fromCode: z.string(), toCode: z.string() });
export type Stretch = z.infer<typeof stretchSchema>;

const disruptedRunSchema = z.object({
  trainNumber: z.string(),
  startDate: dateSchema,
  kinds: z.array(z.enum(DISRUPTION_KINDS)).min(1),
  /** The run starts short, here. */
  newOriginCode: z.string().nullable(),
  /** The run ends short, here. */
  newTerminusCode: z.string().nullable(),
  cancelledStretches: z.array(stretchSchema),
  /** Where the run leaves its route, and where it rejoins it. */
  diversions: z.array(stretchSchema),
  /** The halts that the railway names as missed. There can be more. */
  skippedCodes: z.array(z.string()),
  /** The new departure from the origin. The railway may give this, the delay, both or neither. */
  rescheduledTo: instantSchema.nullable(),
  rescheduledByMin: z.int().nullable(),
  /** The railway's own words, in English. */
  notices: z.array(z.string()),
});
export type DisruptedRun = z.infer<typeof disruptedRunSchema>;

/** Nationwide. A run that is not listed may still be disrupted. */
export const disruptionsSchema = z.object({ runs: z.array(disruptedRunSchema) });
export type Disruptions = z.infer<typeof disruptionsSchema>;
