import { z } from 'zod';
import { classCodeInput, dateInput, quotaInput, trainNumberInput } from '../inputs';
import { currentStationInput } from '../stations/currentStationInput';

export const MAX_TRAINS_COMPARED = 60;

/** One class across the trains between two stations, as a link and the proxy take it. */
export const seatComparisonInput = z.object({
  from: currentStationInput,
  to: currentStationInput,
  date: dateInput,
  class: classCodeInput,
  quota: quotaInput.default('GN'),
  /** Left out, all the trains that can have seats. */
  trains: z
    .string('Give train numbers, parted by commas.')
    .transform((numbers) => numbers.split(','))
    .pipe(
      z
        .array(trainNumberInput)
        .max(MAX_TRAINS_COMPARED, `Give at most ${MAX_TRAINS_COMPARED} trains.`),
    )
    .optional(),
});
export type SeatComparisonSearch = z.infer<typeof seatComparisonInput>;
