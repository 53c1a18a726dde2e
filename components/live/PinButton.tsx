import { PinJourneyButton } from '@/components/shared/PinJourneyButton';
import type { ShownRun } from '@/hooks/useLiveRun';
import { journeyStops, journeyTimes } from '@/src/domain/run/journey';

/** Saves the journey on screen on Home. A station that is not named is the run's own end. */
export function PinButton({ run }: { run: ShownRun }) {
  const { trainNumber, startDate, status, stops, ends } = run;
  const found = journeyStops(stops, ends, status);
  const times = journeyTimes(stops, startDate, ends, status);
  if (!found || !times) return null;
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
  return <PinJourneyButton legs={[leg]} isIcon />;
}
