import { z } from 'zod';
import { dateSchema } from './reply';
import { trainSummarySchema } from './train';

export interface BetweenSearch {
  from: string;
  to: string;
  date: string;
}

/** However large the plan, one request looks up the classes of no more trains than this. */
export const MAX_CLASS_LOOKUPS = 24;

/** The summary covers the traveller's part of the route, not the whole run. */
const listedTrainSchema = trainSummarySchema.extend({
  /** The day this run leaves its origin. Left out where the provider does not tell it. */
  startDate: dateSchema.optional(),
  /** In the bundled timetable only: its times are from an earlier edition. */
  isOlder: z.boolean().optional(),
});
export type ListedTrain = z.infer<typeof listedTrainSchema>;

export const trainsBetweenSchema = z.object({ trains: z.array(listedTrainSchema) });
export type TrainsBetween = z.infer<typeof trainsBetweenSchema>;
