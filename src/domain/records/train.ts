import { z } from 'zod';
import { currentCodeSchema } from '../stations/currentStationInput';
import { clockSchema, runDaysSchema } from './reply';

export const TRAIN_TYPES = [
  'VandeBharat',
  'Rajdhani',
  'Shatabdi',
  'Tejas',
  'Duronto',
  'Superfast',
  'Express',
  'Mail',
  'Passenger',
  'EMU',
  'Special',
] as const;
export type TrainType = (typeof TRAIN_TYPES)[number];

/** Trains carry other classes too (3E, 2S), so a class code is any string. */
export const MAIN_CLASSES = ['SL', '3A', '2A', '1A', 'CC', 'EC'] as const;

export const trainSummarySchema = z.object({
  number: z.string(),
  name: z.string(),
  type: z.enum(TRAIN_TYPES),
  fromCode: currentCodeSchema,
  fromName: z.string(),
  toCode: currentCodeSchema,
  toName: z.string(),
  departs: clockSchema,
  arrives: clockSchema,
  durationMin: z.int(),
  distanceKm: z.int(),
  /** The days it leaves `fromCode`. */
  runDays: runDaysSchema,
  /** Null when not known; empty for an unreserved train. */
  classes: z.array(z.string()).nullable(),
});
export type TrainSummary = z.infer<typeof trainSummarySchema>;
