import type { TimedTrain } from '@/src/domain/between/departures';

export const TRAIN_SCREENS = [
  { screen: 'Live', titleKey: 'title_live' },
  { screen: 'Schedule', titleKey: 'title_schedule' },
  { screen: 'Seats', titleKey: 'title_seats' },
] as const;

export type OpenTrain = (
  screen: (typeof TRAIN_SCREENS)[number]['screen'],
  timed: TimedTrain,
) => void;
