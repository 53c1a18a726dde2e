import { z } from 'zod';
import { dateSchema } from './reply';

const passengerSchema = z.object({
  index: z.int(),
  bookingStatus: z.string(),
  currentStatus: z.string(),
  coach: z.string().nullable(),
  berth: z.string().nullable(),
  wlNumber: z.int().nullable(),
});
export type Passenger = z.infer<typeof passengerSchema>;

export const pnrRecordSchema = z.object({
  pnr: z.string(),
  trainNumber: z.string(),
  journeyDate: dateSchema,
  boardingCode: z.string(),
  destCode: z.string(),
  chartPrepared: z.boolean(),
  passengers: z.array(passengerSchema),
});
export type PnrRecord = z.infer<typeof pnrRecordSchema>;
