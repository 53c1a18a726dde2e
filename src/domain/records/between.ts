import { z } from 'zod';
import { trainSummarySchema } from './train';

export interface BetweenSearch {
  from: string;
  to: string;
  date: string;
}

/** However large the plan, one request looks up the classes of no more trains than this. */
export const MAX_CLASS_LOOKUPS = 24;

/** Each summary covers the traveller's part of the route, not the whole run. */
export const trainsBetweenSchema = z.object({ trains: z.array(trainSummarySchema) });
export type TrainsBetween = z.infer<typeof trainsBetweenSchema>;
