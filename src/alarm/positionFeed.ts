import { usesLocation, type Alarm } from '@/src/domain/alarm/alarm';

let fedJourneyId: string | null = null;

/** That alarm's positions will come through `reportFix`, so the phone is not asked for its own. */
export function feedPositionsTo(journeyId: string) {
  fedJourneyId = journeyId;
}

export const isFedPositions = ({ journeyId }: Alarm) => journeyId === fedJourneyId;

export const needsPhoneLocation = (alarm: Alarm) => usesLocation(alarm) && !isFedPositions(alarm);
