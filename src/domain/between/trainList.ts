import type { TrainSummary } from '../records/train';
import { MAX_TRAINS_COMPARED } from '../seats/comparison';
import { DAY_MIN } from '../time';

/** From midnight to `HH:mm`. */
export const clockMinutes = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** The midnights between boarding and getting off: the 1 of "+1". */
export const daysOnBoard = ({ departs, arrives, durationMin }: TrainSummary) =>
  Math.max(0, Math.round((clockMinutes(departs) + durationMin - clockMinutes(arrives)) / DAY_MIN));

export const isLocal = ({ type }: Pick<TrainSummary, 'type'>) =>
  type === 'EMU' || type === 'Passenger';

/** Those worth a call for their seats. A local has none, unless it is known to have classes. */
export const trainsWithSeats = <Train extends TrainSummary>(trains: readonly Train[]) =>
  trains
    .filter((train) => (train.classes ? train.classes.length > 0 : !isLocal(train)))
    .slice(0, MAX_TRAINS_COMPARED);

export const TRAIN_ORDERS = ['departure', 'duration'] as const;
export type TrainOrder = (typeof TRAIN_ORDERS)[number];

export const sortedTrains = <Train extends TrainSummary>(
  trains: readonly Train[],
  order: TrainOrder,
) =>
  [...trains].sort((a, b) => {
    const byDeparture = clockMinutes(a.departs) - clockMinutes(b.departs);
    const byDuration = a.durationMin - b.durationMin;
    return order === 'departure' ? byDeparture || byDuration : byDuration || byDeparture;
  });

/** Fills in the unknown classes of `trains` from other records of the same trains. */
export function withClassesOf<Train extends TrainSummary>(
  described: readonly TrainSummary[],
  trains: readonly Train[],
): Train[] {
  const classesByNumber = new Map(described.map(({ number, classes }) => [number, classes]));
  return trains.map((train) => {
    const classes = classesByNumber.get(train.number);
    return classes && train.classes === null ? { ...train, classes } : train;
  });
}
