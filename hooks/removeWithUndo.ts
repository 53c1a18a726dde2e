import type { TextKey } from '@/constants/i18n';
import { forgetSearch, restoreSearch, type RecentSearch } from '@/src/stores/recents';
import { removePnr, type SavedPnr } from '@/src/stores/savedPnrs';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import { reportFailedSave } from './reportFailedSave';

function offerUndo(messageKey: TextKey, undo: () => Promise<void>) {
  const { t } = wordingStore.getState();
  const action = { label: t('undo'), onPress: () => undo().catch(reportFailedSave) };
  showToast({ message: t(messageKey), action });
}

export const removePnrWithUndo = (saved: SavedPnr) =>
  removePnr(saved).then((undo) => offerUndo('pnr_removed', undo), reportFailedSave);

export const removeSearchWithUndo = (recent: RecentSearch) =>
  forgetSearch(recent.id).then(
    () => offerUndo('home_search_removed', () => restoreSearch(recent)),
    reportFailedSave,
  );
