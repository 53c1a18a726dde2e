import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Phrases } from '@/components/shared/Phrases';
import { RunDays } from '@/components/shared/RunDays';
import { CardTitle, PANEL_TEXT, SplitCard } from '@/components/shared/SplitCard';
import { TRAIN_TYPE_KEYS } from '@/components/shared/trainTypeKeys';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { Departure } from '@/src/domain/between/departures';
import type { ListedTrain } from '@/src/domain/records/between';
import { istDate } from '@/src/domain/time';
import { Arrival } from './Arrival';
import { DepartureNews } from './DepartureNews';
import type { OpenTrain } from './trainLinks';

const LOOKS = {
  ahead: 'dark',
  atPlatform: 'dark',
  pastDue: 'pale',
  departed: 'pale',
  cancelled: 'struck',
} as const;

interface Props {
  departure: Departure;
  /** The stations searched for. */
  from: string;
  to: string;
  nowMs: number;
  showsClasses: boolean;
  onPress: (departure: Departure) => void;
  onOpenTrain: OpenTrain;
}

export const TrainCard = memo(function TrainCard({
  departure,
  from,
  to,
  nowMs,
  showsClasses,
  onPress,
  onOpenTrain,
}: Props) {
  const { t, time } = useWording();
  const { train, departsMs, arrivesMs } = departure;
  const mayBeRunning = istDate(departsMs) <= istDate(nowMs);
  const live = {
    label: t('trains_live_of', { number: train.number, time: time(departsMs) }),
    onPress: () => onOpenTrain('Live', departure),
  };

  return (
    <SplitCard
      testID="train"
      caption={train.number}
      time={time(departsMs)}
      look={LOOKS[departure.state]}
      foot={
        mayBeRunning && (
          <Row style={styles.live}>
            <Text {...PANEL_TEXT} variant="caption" weight="semibold" tone="good">
              {t('trains_live')}
            </Text>
            <Icon glyph={ChevronRight} size={14} tone="good" />
          </Row>
        )
      }
      panelAction={mayBeRunning ? live : undefined}
      onPress={() => onPress(departure)}
    >
      <CardTitle>{train.name}</CardTitle>
      <Arrival departsMs={departsMs} arrivesMs={arrivesMs} trains={[train]} asked={{ from, to }} />
      <Phrases isSpread>
        <Phrases>
          <Text variant="caption" tone="quiet">
            {t(TRAIN_TYPE_KEYS[train.type])}
          </Text>
          <RunDays days={train.runDays} />
        </Phrases>
        <DepartureNews departure={departure} nowMs={nowMs} beside="timetabled" />
      </Phrases>
      {showsClasses && <Classes codes={train.classes} />}
    </SplitCard>
  );
});

function Classes({ codes }: { codes: ListedTrain['classes'] }) {
  const { t } = useWording();
  return (
    <Text variant="caption" weight="semibold" tone={codes ? 'text' : 'warning'}>
      {codes ? codes.join(' · ') : t('trains_classes_unknown')}
    </Text>
  );
}

const styles = StyleSheet.create({ live: { columnGap: 0 } });
