import { z } from 'zod';
import { currentCodeSchema } from '../stations/currentStationInput';
import { dateSchema, replyOf } from './reply';

// Saved tickets are parsed with this schema too, so a field added later needs a default.
const optionalText = z.string().nullable().default(null);

export const passengerSchema = z.object({
  /** From 1, as on the ticket. */
  index: z.int(),
  /** The railway's own text, such as `GNWL/31` or `CNF/B2/34/LB`. */
  bookingStatus: z.string(),
  currentStatus: z.string(),
  coach: z.string().nullable(),
  berth: z.string().nullable(),
  /** The place on the waiting list, or in RAC. */
  wlNumber: z.int().nullable(),
  /** `LB`, `SU`, `WS` and so on. */
  berthType: optionalText,
  quota: optionalText,
  /** The coach's place in the train, as the railway counts it. */
  coachPlace: z.int().nullable().default(null),
});
export type Passenger = z.infer<typeof passengerSchema>;

export const pnrRecordSchema = z.object({
  pnr: z.string(),
  trainNumber: z.string(),
  trainName: optionalText,
  /** The day of boarding, which is often not the day the train starts. */
  journeyDate: dateSchema,
  boardingCode: currentCodeSchema,
  boardingName: optionalText,
  destCode: currentCodeSchema,
  destName: optionalText,
  classCode: optionalText,
  chartPrepared: z.boolean(),
  trainCancelled: z.boolean().default(false),
  /** The railway's remarks, in its own words. */
  notices: z.array(z.string()).default([]),
  passengers: z.array(passengerSchema),
});
export type PnrRecord = z.infer<typeof pnrRecordSchema>;

export const ticketSchema = replyOf(pnrRecordSchema);
export type Ticket = z.infer<typeof ticketSchema>;
