import { z } from 'zod';

/** The provider's current names, by station code and by train number. */
export const directorySchema = z.object({
  stations: z.record(z.string(), z.string()),
  trains: z.record(z.string(), z.string()),
});
export type Directory = z.infer<typeof directorySchema>;
