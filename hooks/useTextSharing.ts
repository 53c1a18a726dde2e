import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { showToast } from '@/src/stores/toast';
import { useWording } from './useWording';

export function useTextSharing() {
  const { t } = useWording();

  async function copy(text: string) {
    showToast({ message: t((await setStringAsync(text)) ? 'copied' : 'copy_failed') });
  }

  /** Most desktop browsers have no share sheet, so there the text is copied. */
  const share = (message: string) =>
    Share.share({ message }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(message),
    );

  return { copy, share };
}
