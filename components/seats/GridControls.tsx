import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useWording } from '@/hooks/useWording';
import type { SeatJourney } from '@/src/domain/records/seats';
import type { SeatChoices } from '@/src/domain/seats/choices';
import { GRID_DAYS, nearestSearchDate } from '@/src/domain/seats/journey';
import { addDays } from '@/src/domain/time';
import { QuotaSwitch } from './QuotaSwitch';

interface Props {
  journey: SeatJourney;
  today: string;
  onChange: (change: Partial<SeatChoices>) => void;
}

export function GridControls({ journey, today, onChange }: Props) {
  const { t } = useWording();
  function moveBy(days: number) {
    const date = nearestSearchDate(addDays(journey.date, days), today);
    return { disabled: date === journey.date, onPress: () => onChange({ date }) };
  }
  return (
    <Row fill>
      <IconButton icon={ChevronsLeft} label={t('seats_earlier')} {...moveBy(-GRID_DAYS)} />
      <Column fill>
        <QuotaSwitch value={journey.quota} onChange={(quota) => onChange({ quota })} />
      </Column>
      <IconButton icon={ChevronsRight} label={t('seats_later')} {...moveBy(GRID_DAYS)} />
    </Row>
  );
}
