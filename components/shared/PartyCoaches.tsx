import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { trainPart } from '@/src/domain/coaches/trainPart';
import { CoachLine } from './CoachLine';
import { CoachOrder } from './CoachOrder';

interface Props {
  station: string;
  order: readonly string[];
  mine: readonly string[];
  /** `count` is null where only the railway's own place is known. */
  places: readonly { coach: string; place: number; count: number | null }[];
}

/** Where to stand on the platform. */
export function PartyCoaches({ station, order, mine, places }: Props) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const isInOrder = mine.some((coach) => order.includes(coach));
  if (places.length === 0 && !isInOrder) return null;

  return (
    <Card>
      {places.map(({ coach, place, count }) => (
        <Column key={coach}>
          <Text variant="label">
            {t(count ? `coach_in_${trainPart(place, count)}` : 'pnr_coach_place', { coach, place })}
          </Text>
          {count ? (
            <Text variant="caption" tone="quiet">
              {t('pnr_coach_from_engine', { coach, place, count })}
            </Text>
          ) : null}
        </Column>
      ))}
      {isInOrder && <CoachLine coaches={order} mine={mine} />}
      <Text variant="caption" tone="quiet">
        {t('pnr_coach_hint', { station })}
      </Text>
      {showsAll && <CoachOrder coaches={order} highlighted={mine} />}
      {isInOrder && !showsAll && (
        <Button variant="secondary" label={t('coach_show_all')} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
