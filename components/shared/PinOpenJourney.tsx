import type { OpenJourney } from '@/hooks/useJourney';
import { journeyStops, journeyTimes } from '@/src/domain/run/journey';
import { PinJourneyButton } from './PinJourneyButton';

/** Saves the journey on screen on Home. A station that is not named is the run's own end. */
export function PinOpenJourney({ journey, isIcon }: { journey: OpenJourney; isIcon?: boolean }) {
  const { trainNumber, startDate, status, stops, ends } = journey;
  const found = journeyStops(stops, ends, status);
  const times = journeyTimes(stops, startDate, ends, status);
  if (!status || !found || !times) return null;
  const leg = {
    ...times,
    trainNumber,
    trainName: status.trainName,
    startDate,
    fromCode: found.from.stationCode,
    fromName: found.from.stationName,
    toCode: found.to.stationCode,
    toName: found.to.stationName,
  };
  return <PinJourneyButton legs={[leg]} isIcon={isIcon} />;
}
