import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { StationPair } from '@/src/domain/between/places';

interface Props {
  pairs: readonly StationPair[];
  onPick: (pair: StationPair) => void;
}

/** The pairs of stations that two typed places may mean. */
export function SearchRoutes({ pairs, onPick }: Props) {
  const { t } = useWording();
  const nameOf = useStationName();
  if (pairs.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{t('title_trains')}</SectionTitle>
      <Card padding="list">
        {pairs.map(({ from, to }) => (
          <ListRow
            key={`${from} ${to}`}
            testID="route-suggestion"
            title={`${nameOf(from)} → ${nameOf(to)}`}
            subtitle={`${from} → ${to}`}
            onPress={() => onPick({ from, to })}
          />
        ))}
      </Card>
    </Column>
  );
}
