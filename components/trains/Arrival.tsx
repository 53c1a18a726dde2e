import { Phrases } from '@/components/shared/Phrases';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { StationPair } from '@/src/domain/between/places';
import type { ListedTrain } from '@/src/domain/records/between';
import { daysBetween, istDate, minutesBetween } from '@/src/domain/time';
import { OtherStations } from './OtherStations';

interface Props {
  departsMs: number;
  arrivesMs: number;
  /** One for a direct train, or those of a journey in order. */
  trains: readonly ListedTrain[];
  asked: StationPair;
}

/** When a card's trains arrive, and any other station of either city that they use. */
export function Arrival({ departsMs, arrivesMs, trains, asked }: Props) {
  const { time, duration, km } = useWording();
  const midnights = daysBetween(istDate(departsMs), istDate(arrivesMs));
  const distanceKm = trains.reduce((sum, train) => sum + train.distanceKm, 0);

  return (
    <>
      <Phrases isSpread>
        <Text variant="caption" weight="bold" tabular maxFontSizeMultiplier={1.5}>
          {`→ ${time(arrivesMs)}${midnights > 0 ? ` +${midnights}` : ''}`}
        </Text>
        <Text variant="caption" tone="quiet">
          {[duration(minutesBetween(departsMs, arrivesMs)), distanceKm > 0 && km(distanceKm)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Phrases>
      <OtherStations trains={trains} asked={asked} />
    </>
  );
}
