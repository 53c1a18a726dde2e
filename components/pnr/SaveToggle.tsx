import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { IconButton } from '@/components/ui/IconButton';
import { removePnrWithUndo } from '@/hooks/removeWithUndo';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWording } from '@/hooks/useWording';
import type { Ticket } from '@/src/api/pnrQuery';
import { savePnr } from '@/src/queries/ticketQuery';
import type { SavedPnr } from '@/src/stores/savedPnrs';
import { showToast } from '@/src/stores/toast';

export function SaveToggle({ ticket, saved }: { ticket: Ticket; saved?: SavedPnr }) {
  const { t } = useWording();
  const save = () =>
    savePnr(ticket).then(() => showToast({ message: t('pnr_saved') }), reportFailedSave);
  return (
    <IconButton
      role="switch"
      aria-checked={Boolean(saved)}
      label={t('pnr_save')}
      icon={saved ? BookmarkCheck : Bookmark}
      variant={saved ? 'filled' : 'outlined'}
      onPress={saved ? () => removePnrWithUndo(saved) : save}
    />
  );
}
