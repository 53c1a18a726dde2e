import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { IconButton } from '@/components/ui/IconButton';
import { useWording } from '@/hooks/useWording';
import { showToast } from '@/src/stores/toast';

/** Reads the clipboard only when tapped, so Seeti needs no access to messages. */
export function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useWording();
  const explain = () => void showToast({ message: t('pnr_paste_failed') });
  const paste = () => getStringAsync().then((text) => (text ? onPaste(text) : explain()), explain);
  return <IconButton icon={ClipboardPaste} label={t('pnr_paste')} variant="bare" onPress={paste} />;
}
