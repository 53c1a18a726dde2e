import Pin from 'lucide-react-native/icons/pin';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWording } from '@/hooks/useWording';
import type { StationPair } from '@/src/domain/between/places';
import {
  commuteId,
  commutesStore,
  MAX_COMMUTES,
  pinCommute,
  unpinCommute,
} from '@/src/stores/commutes';
import { showToast } from '@/src/stores/toast';

export function PinCommuteButton({ pair }: { pair: StationPair }) {
  const { t } = useWording();
  const { commutes } = useStore(commutesStore);
  const isPinned = commutes.some((commute) => commuteId(commute) === commuteId(pair));

  async function toggle() {
    if (isPinned) {
      await unpinCommute(pair);
      showToast({ message: t('commute_unpinned') });
    } else if (commutes.length < MAX_COMMUTES) {
      await pinCommute(pair);
      showToast({ message: t('commute_pinned') });
    } else {
      showToast({ message: t('commute_limit', { limit: MAX_COMMUTES }) });
    }
  }

  return (
    <IconButton
      icon={Pin}
      role="switch"
      aria-checked={isPinned}
      variant={isPinned ? 'filled' : 'outlined'}
      label={t('commute_pin')}
      onPress={() => void toggle().catch(reportFailedSave)}
    />
  );
}
