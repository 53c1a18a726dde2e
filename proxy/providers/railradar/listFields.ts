import { z } from 'zod';
import { orNull } from './routeFields';

/** Drops malformed rows. If all are malformed it fails, so that it is not read as "no trains". */
export const trainRows = <T extends z.ZodType>(row: T) =>
  z
    .array(orNull(row))
    .refine((rows) => rows.length === 0 || rows.some(Boolean), 'No row could be read')
    .transform((rows) => rows.filter((each) => each !== null));

/** `9:05` and `09:05:00` read as `09:05`. */
export const clockField = z
  .string()
  .transform((clock) => clock.replace(/^\d:/, '0$&').slice(0, 5))
  .pipe(z.iso.time());

/** Counts from 1, the day that the train leaves its origin. */
export const optionalDayNumber = orNull(z.int().min(1).max(31));

/** A special's number loses its leading zero when it is sent as a number. */
export const trainNumberField = z.union([
  z.string().trim().min(1),
  z
    .int()
    .positive()
    .transform((number) => String(number).padStart(5, '0')),
]);
