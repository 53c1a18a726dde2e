import { showToast } from '@/src/stores/toast';
import { wordingStore } from '@/src/stores/wording';

export function reportFailedSave() {
  showToast({ message: wordingStore.getState().t('save_failed') });
}
