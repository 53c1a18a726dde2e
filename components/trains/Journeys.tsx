import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { StationPair } from '@/src/domain/between/places';
import type { PlannedJourney } from '@/src/domain/planner/journey';
import { ChangeTimeChoice } from './ChangeTimeChoice';
import { JourneyCard } from './JourneyCard';

const LOADING_CARDS = [104, 104];

interface Props {
  /** Null while they are being searched for. */
  journeys: readonly PlannedJourney[] | null;
  asked: StationPair;
  hasDirectTrains: boolean;
  nowMs: number;
  onOpen: (journey: PlannedJourney) => void;
}

export function Journeys({ journeys, asked, hasDirectTrains, nowMs, onOpen }: Props) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = journeys?.filter(({ isRoundabout }) => showsAll || !isRoundabout);
  const showAll = shown?.length !== journeys?.length && (
    <Button
      variant="secondary"
      label={t('journeys_show_roundabout', { from: asked.from, to: asked.to })}
      onPress={() => setShowsAll(true)}
    />
  );
  const hasCards = shown?.length !== 0;
  if (hasDirectTrains && !hasCards) return showAll;

  return (
    <Column testID="journeys" gap="sm">
      <Row wrap justify="space-between">
        <SectionTitle>{t(hasDirectTrains ? 'journeys_title' : 'journeys_no_direct')}</SectionTitle>
        {hasCards && <ChangeTimeChoice />}
      </Row>
      <Column>
        {shown?.map((journey, index) => (
          <JourneyCard
            key={index}
            journey={journey}
            asked={asked}
            nowMs={nowMs}
            onPress={() => onOpen(journey)}
          />
        )) ?? <Skeleton heights={LOADING_CARDS} />}
      </Column>
      {hasCards && (
        <Text variant="caption" tone="quiet" align="center">
          {t('journeys_footnote')}
        </Text>
      )}
      {showAll}
    </Column>
  );
}
