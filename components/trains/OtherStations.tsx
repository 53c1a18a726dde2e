import { Text } from '@/components/ui/Text';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { StationPair } from '@/src/domain/between/places';
import type { ListedTrain } from '@/src/domain/records/between';

interface Props {
  /** One direct train, or those of a journey in order. */
  trains: readonly ListedTrain[];
  asked: StationPair;
}

/** Names the ends that are at another of their city's stations than the one searched for. */
export function OtherStations({ trains, asked }: Props) {
  const { t } = useWording();
  const nameOf = useStationName();
  const [first, last] = [trains[0], trains.at(-1)];
  const from = first && first.fromCode !== asked.from && nameOf(first.fromCode, first.fromName);
  const to = last && last.toCode !== asked.to && nameOf(last.toCode, last.toName);
  const line =
    (from && to && t('trains_both_instead', { from, to })) ||
    (from && t('trains_from_instead', { station: from, code: asked.from })) ||
    (to && t('trains_to_instead', { station: to, code: asked.to }));
  if (!line) return null;
  return (
    <Text variant="caption" tone="info">
      {line}
    </Text>
  );
}
