import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';

interface Props {
  toCode: string | null;
  onChoose: () => void;
  onClear: () => void;
}

export function GoingTo({ toCode, onChoose, onClear }: Props) {
  const { t } = useWording();
  const nameOf = useStationName();
  return (
    <Row fill>
      <Button
        fill
        icon={MapPin}
        variant={toCode ? 'accent' : 'secondary'}
        label={toCode ? t('board_going_to', { station: nameOf(toCode) }) : t('board_going_where')}
        onPress={onChoose}
      />
      {toCode && <IconButton icon={X} label={t('board_show_all')} onPress={onClear} />}
    </Row>
  );
}
