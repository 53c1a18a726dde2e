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
  return (
    <Column testID="journeys" gap="sm">
      <Row wrap justify="space-between">
        <SectionTitle>{t(hasDirectTrains ? 'journeys_title' : 'journeys_no_direct')}</SectionTitle>
        <ChangeTimeChoice />
      </Row>
      <Column>
        {journeys?.map((journey, index) => (
          <JourneyCard
            key={index}
            journey={journey}
            asked={asked}
            nowMs={nowMs}
            onPress={() => onOpen(journey)}
          />
        )) ?? <Skeleton heights={LOADING_CARDS} />}
      </Column>
      <Text variant="caption" tone="quiet" align="center">
        {t('journeys_footnote')}
      </Text>
    </Column>
  );
}
