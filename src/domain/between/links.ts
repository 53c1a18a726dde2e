import { journeyParams } from '../run/journey';
import { istDate } from '../time';
import type { PlannedLeg } from '../trip/ride';
import type { TimedTrain } from './departures';

/** For Live Status and Schedule. With no start date, they find the run from the day of boarding. */
export function runParams({ train, departsMs }: TimedTrain): Record<string, string> {
  const { number: trainNumber, startDate, fromCode, toCode } = train;
  return startDate
    ? journeyParams({ trainNumber, startDate, fromCode, toCode })
    : { train: trainNumber, boards: istDate(departsMs), from: fromCode, to: toCode };
}

/** For Seat & Fare, whose date is the day of boarding. */
export const seatParams = ({ train, departsMs }: TimedTrain, classCode?: string | null) => ({
  train: train.number,
  from: train.fromCode,
  to: train.toCode,
  date: istDate(departsMs),
  ...(classCode && train.classes?.includes(classCode) && { class: classCode }),
});

/** As they are saved on Home. A train whose run is not known cannot be. */
export const plannedLegs = (trains: readonly TimedTrain[]): PlannedLeg[] =>
  trains.flatMap(({ train, departsMs, arrivesMs }) => {
    const { number, name, startDate, fromCode, fromName, toCode, toName } = train;
    if (!startDate) return [];
    return {
      trainNumber: number,
      trainName: name,
      startDate,
      fromCode,
      fromName,
      toCode,
      toName,
      departsAtMs: departsMs,
      arrivesAtMs: arrivesMs,
    };
  });
