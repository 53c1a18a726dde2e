import { z } from 'zod';
import { currentCodeSchema } from '../stations/currentStationInput';
import { dateSchema, instantSchema } from './reply';
import { coachOrdersSchema, pathPointSchema, scheduleStopSchema } from './schedule';

const liveStopSchema = scheduleStopSchema.extend({
  /** `skipped`: this run is diverted past the stop, or cancelled there. */
  progress: z.enum(['passed', 'here', 'ahead', 'skipped']),
  /** Forecasts, for what has not happened yet. */
  expArr: instantSchema.nullable(),
  expDep: instantSchema.nullable(),
});
export type LiveStop = z.infer<typeof liveStopSchema>;

export const liveStatusSchema = z.object({
  trainNumber: z.string(),
  trainName: z.string(),
  startDate: dateSchema,
  runState: z.enum(['notStarted', 'running', 'arrived', 'cancelled', 'unknown']),
  /** False when the provider has no real position, only the timetable. */
  isTracked: z.boolean(),
  isDiverted: z.boolean(),
  /** The places of the other line, halts or not. */
  diversion: z.array(pathPointSchema).optional(),
  /** The railway can announce this before it names the new time. */
  isRescheduled: z.boolean().optional(),
  /** The new departure from the origin. */
  rescheduledTo: instantSchema.nullable(),
  /** The railway's own words on a cancellation, diversion or new time, in English. */
  notices: z.array(z.string()).optional(),
  currentStationCode: currentCodeSchema.nullable(),
  currentStationName: z.string().nullable(),
  /** Standing at the current station, though it is not a halt. */
  isHeld: z.boolean().optional(),
  nextStationCode: currentCodeSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Along the route, from the origin. */
  positionKm: z.number().nullable(),
  delayMin: z.int().nullable(),
  speedKmh: z.number().nullable(),
  platform: z.string().nullable(),
  /** The provider's last report, which can be much older than `fetchedAt`. */
  updatedAt: instantSchema.nullable(),
  stops: z.array(liveStopSchema),
  coachOrders: coachOrdersSchema,
});
export type LiveStatus = z.infer<typeof liveStatusSchema>;
