import Armchair from 'lucide-react-native/icons/armchair';
import Route from 'lucide-react-native/icons/route';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/hooks/useWording';
import { daysOnBoard } from '@/src/domain/between/trainList';
import type { TrainSummary } from '@/src/domain/records/train';
import type { SeatChoices } from '@/src/domain/seats/choices';
import { addDays } from '@/src/domain/time';

export interface TrainLinks {
  onOpenSchedule: (trainNumber: string) => void;
  onOpenSeats: (journey: Partial<SeatChoices>) => void;
}

interface Props extends TrainLinks {
  train: TrainSummary;
  date: string;
  classCode: string | null;
  onClose: () => void;
}

export function TrainSheet({ train, date, classCode, onClose, ...links }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { number, fromCode: from, toCode: to } = train;
  const hasClass = classCode !== null && train.classes?.includes(classCode);

  return (
    <Sheet
      visible
      title={`${number} · ${train.name}`}
      subtitle={t('trains_arrives_on', { date: wording.date(addDays(date, daysOnBoard(train))) })}
      onClose={onClose}
    >
      <Column>
        <ListRow
          icon={Route}
          title={t('title_schedule')}
          subtitle={t('trains_schedule_hint')}
          onPress={() => {
            onClose();
            links.onOpenSchedule(number);
          }}
        />
        <ListRow
          icon={Armchair}
          title={t('title_seats')}
          subtitle={`${from} → ${to} · ${wording.date(date)}`}
          onPress={() => {
            onClose();
            links.onOpenSeats({
              train: number,
              from,
              to,
              date,
              ...(hasClass && { class: classCode }),
            });
          }}
        />
      </Column>
    </Sheet>
  );
}
