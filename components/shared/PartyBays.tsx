import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { partyBays, type Allotment } from '@/src/domain/coaches/bays';
import { BerthBay } from './BerthBay';

export function PartyBays({ party }: { party: readonly Allotment[] }) {
  const { t } = useWording();
  const bays = partyBays(party);
  if (bays.length === 0) return null;
  return (
    <Card>
      {bays.map((bay) => (
        <BerthBay key={`${bay.coach} ${bay.firstBerth}`} bay={bay} />
      ))}
      <Text variant="caption" tone="quiet">
        {t('coach_bay_hint')}
      </Text>
    </Card>
  );
}
