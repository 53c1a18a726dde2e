import MapPin from 'lucide-react-native/icons/map-pin';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { StationPair } from '@/src/domain/between/places';
import type { Plan } from '@/src/domain/planner/plan';

interface Props {
  nearby: Plan['nearby'];
  asked: StationPair;
  onChange: (change: Partial<StationPair>) => void;
}

export function NearbyStations({ nearby, asked, onChange }: Props) {
  const { t, km } = useWording();
  const nameOf = useStationName();
  if (nearby.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('journeys_nearby')}</SectionTitle>
      <Card padding="list">
        {nearby.map(({ end, code, name, distanceKm }) => (
          <ListRow
            key={`${end} ${code}`}
            icon={MapPin}
            title={t(`board_${end}`, { station: nameOf(code, name) })}
            subtitle={t('stations_near', { distance: km(distanceKm), name: nameOf(asked[end]) })}
            onPress={() => onChange({ [end]: code })}
          />
        ))}
      </Card>
    </>
  );
}
