import type { Call } from './call';
import { usualPlatform } from './runs';
import { findTrain } from './timetable';
import { clockOf, dayNumberOf, isReversedAt, routeRow, stationOf, trainProfile } from './wire';

export function scheduleReply({ params }: Call) {
  const train = findTrain(params.number);
  return {
    train: {
      ...trainProfile(train),
      classes: train.classes,
      availableClasses: train.classes,
      hasReversal: train.reversesAt !== undefined,
      isPrsBookable: train.classes.length > 0,
    },
    route: (params.haltsOnly === 'true' ? train.halts : train.route).map((stop) => ({
      ...routeRow(train, stop),
      station: stationOf(stop.place),
      ...(stop.isHalt && { platform: String(usualPlatform(train, stop)) }),
      ...(stop !== train.origin && {
        arrival: clockOf(stop.arrMin),
        arrivalDay: dayNumberOf(stop.arrMin),
      }),
      ...(stop !== train.terminus && {
        departure: clockOf(stop.depMin),
        departureDay: dayNumberOf(stop.depMin),
      }),
      isReversal: stop.place.code === train.reversesAt,
      isReversed: isReversedAt(train, stop),
      legIndex: Number(isReversedAt(train, stop)),
    })),
  };
}
