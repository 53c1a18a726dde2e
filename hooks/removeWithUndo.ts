import type { TextKey } from '@/constants/i18n';
import { forgetSearch, recentsStore, restoreSearch, type RecentSearch } from '@/src/stores/recents';
import { removePnr, type SavedPnr } from '@/src/stores/savedPnrs';
import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';
import { reportFailedSave } from './reportFailedSave';

function offerUndo(messageKey: TextKey, undo: () => Promise<void>) {
  const { t } = wordingStore.getState();
  const action = { label: t('undo'), onPress: () => undo().catch(reportFailedSave) };
  showToast({ message: t(messageKey), action });
}

/** Its recent search goes too, or the number would only move further down Home. */
export function removePnrWithUndo(saved: SavedPnr) {
  const recent = recentsStore
    .getState()
    .recents.find(({ params }) => params.pnr === saved.ticket.pnr);
  return Promise.all([removePnr(saved), recent && forgetSearch(recent.id)]).then(
    ([undo]) => offerUndo('pnr_removed', undo),
    reportFailedSave,
  );
}

export const removeSearchWithUndo = (recent: RecentSearch) =>
  forgetSearch(recent.id).then(
    () => offerUndo('home_search_removed', () => restoreSearch(recent)),
    reportFailedSave,
  );
