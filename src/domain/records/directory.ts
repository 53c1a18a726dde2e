import { z } from 'zod';

/** The provider's current names, by station code and by train number. */
export const directorySchema = z.object({
  stations: z.record(z.string(), z.string()),
  trains: z.record(z.string(), z.string()),
  /** Origin and destination, as codes or names. They tell apart the two trains that share a name. */
  trainEnds: z.record(z.string(), z.array(z.string())).optional(),
});
export type Directory = z.infer<typeof directorySchema>;
