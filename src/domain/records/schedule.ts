import { z } from 'zod';
import { currentCodeSchema } from '../stations/currentStationInput';
import { clockSchema, dateSchema, instantSchema } from './reply';
import { trainSummarySchema } from './train';

export const scheduleStopSchema = z.object({
  /** Identifies the row within one reply only. A station can occur twice on a route. */
  seq: z.int(),
  stationCode: currentCodeSchema,
  stationName: z.string(),
  schArr: clockSchema.nullable(),
  schDep: clockSchema.nullable(),
  /** Null until it has happened. */
  actArr: instantSchema.nullable(),
  actDep: instantSchema.nullable(),
  delayMin: z.int().nullable(),
  haltMin: z.int(),
  distanceKm: z.int(),
  platform: z.string().nullable(),
  /** Days from the run's start to `schArr`, or to `schDep` where there is no arrival. */
  dayOffset: z.int(),
  /** Index into the reply's `coachOrders`: a train that reverses has more than one. */
  coachOrder: z.int().nullable(),
});
export type ScheduleStop = z.infer<typeof scheduleStopSchema>;

/** The engine's name in a coach order. */
export const ENGINE = 'ENG';

/** Coach names from the engine back. */
export const coachOrdersSchema = z.array(z.array(z.string()));

/** A place the train halts at or passes. */
export const pathPointSchema = z.object({
  code: currentCodeSchema,
  name: z.string(),
  km: z.number(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isHalt: z.boolean(),
  /** Timetabled minutes from leaving the origin to reaching this place. */
  elapsedMin: z.int().nullable(),
});
export type PathPoint = z.infer<typeof pathPointSchema>;

export const scheduleSchema = z.object({
  train: trainSummarySchema,
  stops: z.array(scheduleStopSchema),
  path: z.array(pathPointSchema),
  /** Run days with no run, and other days with one. Only the bundled timetable knows of any. */
  exceptionDates: z.array(dateSchema).optional(),
  coachOrders: coachOrdersSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;
