import { z } from 'zod';
import { dateSchema, instantSchema } from './reply';

const boardEntrySchema = z.object({
  trainNumber: z.string(),
  name: z.string(),
  /** The day this run left its origin. */
  startDate: dateSchema,
  /** The arrival, or the departure of a train that starts here or has come in. */
  schTime: instantSchema,
  expTime: instantSchema,
  /** Null when the train is not being tracked. */
  delayMin: z.int().nullable(),
  platform: z.string().nullable(),
  state: z.enum(['due', 'atPlatform', 'cancelled']).optional(),
  startsHere: z.boolean().optional(),
  /** Both null for a train that ends here. */
  schDep: instantSchema.nullish(),
  expDep: instantSchema.nullish(),
  /** The ends of the whole run. */
  fromCode: z.string().nullish(),
  toCode: z.string().nullish(),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

export const boardSchema = z.object({
  station: z.object({
    code: z.string(),
    name: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  }),
  entries: z.array(boardEntrySchema),
  /** Untracked trains past their time, which may be late or may have left. */
  unreported: z.array(boardEntrySchema).optional(),
  /** Trains expected after the two hours, as far ahead as the provider was asked. */
  later: z.array(boardEntrySchema).optional(),
  /** Trains that are reported to have left. */
  departed: z.array(z.object({ trainNumber: z.string(), schDep: instantSchema })).optional(),
});
export type Board = z.infer<typeof boardSchema>;
