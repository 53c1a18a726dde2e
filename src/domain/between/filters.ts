import type { PlannedJourney } from '../planner/journey';
import type { ListedTrain } from '../records/between';
import { MAIN_CLASSES, TRAIN_TYPES, type TrainSummary, type TrainType } from '../records/train';
import { sortedTrains, type TrainOrder } from './trainList';

export interface TrainFilters {
  /** Empty for every type. */
  types: TrainType[];
  classCode: string | null;
  maxDurationMin: number | null;
}

export const NO_FILTERS: TrainFilters = { types: [], classCode: null, maxDurationMin: null };

export const filtersInUse = ({ types, classCode, maxDurationMin }: TrainFilters) =>
  [types.length, classCode, maxDurationMin].filter(Boolean).length;

/** A train whose classes are not known may have the class, so it stays. */
export const filteredTrains = (trains: readonly ListedTrain[], filters: TrainFilters) =>
  trains.filter(
    ({ type, classes, durationMin }) =>
      (filters.types.length === 0 || filters.types.includes(type)) &&
      (filters.classCode === null || (classes?.includes(filters.classCode) ?? true)) &&
      durationMin <= (filters.maxDurationMin ?? Infinity),
  );

export const filteredJourneys = (journeys: readonly PlannedJourney[], filters: TrainFilters) =>
  journeys.filter(
    ({ legs, durationMin }) =>
      durationMin <= (filters.maxDurationMin ?? Infinity) &&
      filteredTrains(
        legs.map(({ train }) => train),
        filters,
      ).length === legs.length,
  );

/** How the traveller wants the list, whatever the search. */
export interface TrainView {
  filters: TrainFilters;
  order: TrainOrder;
}

export const trainsInView = (trains: readonly ListedTrain[], { filters, order }: TrainView) =>
  sortedTrains(filteredTrains(trains, filters), order);

/** Those among the trains, and any still chosen from an earlier search. */
export const offeredTypes = (trains: readonly TrainSummary[], { types }: TrainFilters) =>
  TRAIN_TYPES.filter((type) => types.includes(type) || trains.some((train) => train.type === type));

/** Classes are looked up only once one is chosen, so the choice cannot come from the trains. */
export const OFFERED_CLASSES = [...MAIN_CLASSES, '3E', '2S'];

const SHORT_JOURNEY_MIN = 6 * 60;

/** The slider's ends: the lowest keeps the fastest train, and the highest means no limit. */
export function durationScale(trains: readonly TrainSummary[], { maxDurationMin }: TrainFilters) {
  const durations = trains.map(({ durationMin }) => durationMin).concat(maxDurationMin ?? []);
  const stepMin = Math.max(...durations) > SHORT_JOURNEY_MIN ? 60 : 15;
  const roundedUp = (durationMin: number) => Math.ceil(durationMin / stepMin) * stepMin;
  return {
    stepMin,
    lowestMin: roundedUp(Math.min(...durations)),
    highestMin: roundedUp(Math.max(...durations)) + stepMin,
  };
}
