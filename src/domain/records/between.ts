import { z } from 'zod';
import { trainSummarySchema } from './train';

export interface BetweenSearch {
  from: string;
  to: string;
  date: string;
}

/** Each summary covers the traveller's part of the route, not the whole run. */
export const trainsBetweenSchema = z.object({ trains: z.array(trainSummarySchema) });
export type TrainsBetween = z.infer<typeof trainsBetweenSchema>;
