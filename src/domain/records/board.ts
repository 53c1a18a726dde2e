import { z } from 'zod';
import { dateSchema, instantSchema } from './reply';

const boardEntrySchema = z.object({
  trainNumber: z.string(),
  name: z.string(),
  /** The day this run left its origin. */
  startDate: dateSchema,
  schTime: instantSchema,
  expTime: instantSchema,
  delayMin: z.int().nullable(),
  platform: z.string().nullable(),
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
});
export type Board = z.infer<typeof boardSchema>;
