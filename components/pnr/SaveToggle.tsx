import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { IconButton } from '@/components/ui/IconButton';
import { removeTripWithUndo } from '@/hooks/removeWithUndo';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWording } from '@/hooks/useWording';
import type { Trip } from '@/src/domain/trip/trip';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import { saveTrip } from '@/src/trips/actions';

export const saveOnHome = (trip: Trip) =>
  saveTrip(trip).then(
    () => showToast({ message: wordingStore.getState().t('pnr_saved') }),
    reportFailedSave,
  );

export function SaveToggle({ trip, isSaved }: { trip: Trip; isSaved: boolean }) {
  return (
    <IconButton
      role="switch"
      aria-checked={isSaved}
      label={useWording().t('pnr_save')}
      icon={isSaved ? BookmarkCheck : Bookmark}
      variant={isSaved ? 'filled' : 'outlined'}
      onPress={() => (isSaved ? removeTripWithUndo(trip) : saveOnHome(trip))}
    />
  );
}
