import Armchair from 'lucide-react-native/icons/armchair';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import { DisruptionNotice } from '@/components/shared/DisruptionNotice';
import { PinJourneyButton } from '@/components/shared/PinJourneyButton';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { Departure } from '@/src/domain/between/departures';
import { plannedLegs } from '@/src/domain/between/links';
import { LegTimeline } from './LegTimeline';
import { TRAIN_SCREENS, type OpenTrain } from './trainLinks';

const ICONS = { Live: TrainFront, Schedule: Route, Seats: Armchair };

interface Props {
  departure: Departure;
  onOpenTrain: OpenTrain;
  onClose: () => void;
}

export function TrainSheet({ departure, onOpenTrain, onClose }: Props) {
  const { t, duration, runDays } = useWording();
  const { train, disruption } = departure;
  const legs = plannedLegs([departure]);
  const facts = [
    duration(train.durationMin),
    train.runDays.includes(true) && runDays(train.runDays),
  ];

  return (
    <Sheet
      visible
      title={`${train.number} · ${train.name}`}
      footer={legs.length > 0 && <PinJourneyButton legs={legs} />}
      onClose={onClose}
    >
      <DisruptionNotice disruption={disruption} ends={train} />
      <LegTimeline leg={departure}>
        <Text variant="caption" tone="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </LegTimeline>
      <Column>
        {TRAIN_SCREENS.map(({ screen, titleKey }) => (
          <ListRow
            key={screen}
            icon={ICONS[screen]}
            title={t(titleKey)}
            onPress={() => {
              onClose();
              onOpenTrain(screen, departure);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
