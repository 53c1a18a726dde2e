import { z } from 'zod';
import { dateSchema } from './reply';

const timetableOfferSchema = z.object({
  /** The file's checksum. */
  id: z.string(),
  publishedOn: dateSchema,
  byteLength: z.int(),
});
export type TimetableOffer = z.infer<typeof timetableOfferSchema>;

/** What a proxy has to give. */
export const serviceSchema = z.object({
  /**
   * `provider`: it has a key. `timetable`: it has none, and invents data only when asked to.
   * `sample`: it invents all its data.
   */
  mode: z.enum(['provider', 'timetable', 'sample']),
  timetable: timetableOfferSchema.extend({ format: z.int().optional() }).nullable(),
});
export type Service = z.infer<typeof serviceSchema>;
