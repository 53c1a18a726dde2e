import { z } from 'zod';
import { quotaInput, type Quota } from '../inputs';
import { dateSchema, instantSchema } from './reply';
import { trainSummarySchema } from './train';

/** A train between two of its stops. `date` is the day of boarding. */
export interface SeatJourney {
  trainNumber: string;
  from: string;
  to: string;
  date: string;
  quota: Quota;
}

/** One class of one journey. */
export interface SeatSearch extends SeatJourney {
  classCode: string;
}

/** The railway's status text for each date that the provider returned. */
export interface SeatCalendar {
  days: { date: string; text: string }[];
}

const farePartSchema = z.object({
  kind: z.enum([
    'base',
    'reservation',
    'superfast',
    'tatkal',
    'dynamic',
    'catering',
    'tax',
    'other',
  ]),
  amountInr: z.number(),
});
export type FarePart = z.infer<typeof farePartSchema>;

export const fareSchema = z.object({
  classCode: z.string(),
  /** The day of boarding that it was quoted for. */
  date: dateSchema,
  totalInr: z.number(),
  /** They add up to the total. Empty when the provider gave no breakdown. */
  parts: z.array(farePartSchema),
});
export type Fare = z.infer<typeof fareSchema>;

const availabilitySchema = z.object({
  trainNumber: z.string(),
  classCode: z.string(),
  quota: quotaInput,
  date: dateSchema,
  status: z.enum(['AVAILABLE', 'RAC', 'WL', 'REGRET', 'NA']),
  /** Free seats, or the place in the queue that a booking made now would get. */
  count: z.int().nullable(),
  fareInr: z.number().nullable(),
  /** The fare moves with demand and was quoted for another date, or is an old copy. */
  isFareApproximate: z.boolean(),
  /** Why the status is NA. */
  reason: z
    .enum([
      'closed',
      'charted',
      'departed',
      'cancelled',
      'doesNotRun',
      'notOpen',
      'noTatkal',
      'unlisted',
      'unknown',
    ])
    .nullable(),
  /** Set while booking has yet to open. Seats counted before then cannot be had yet. */
  opensAt: instantSchema.nullable(),
  /** The waiting list's name, such as GNWL or RLWL. */
  waitlist: z.string().nullable(),
  /** The railway's own words. */
  statusText: z.string().nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

const failedClassSchema = z.object({
  classCode: z.string(),
  /** Asking again can mend `unavailable`; `notOffered` is the railway's answer. */
  reason: z.enum(['unavailable', 'notOffered']),
});
export type FailedClass = z.infer<typeof failedClassSchema>;

export const seatGridSchema = z.object({
  /** Its times, distance and run days are those between the two stations asked for. */
  train: trainSummarySchema,
  /** Days from leaving the origin to boarding, by which booking opens earlier. */
  dayOffset: z.int().optional(),
  cells: z.array(availabilitySchema),
  /** One for each class whose fare is known. */
  fares: z.array(fareSchema),
  failedClasses: z.array(failedClassSchema),
  /** The classes whose fare did not load, and that asking again can mend. */
  failedFares: z.array(z.string()).optional(),
});
export type SeatGrid = z.infer<typeof seatGridSchema>;

/** A grid for each train, with one class and no fares. */
export const seatComparisonSchema = z.object({ grids: z.array(seatGridSchema) });
