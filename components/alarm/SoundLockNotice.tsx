import VolumeX from 'lucide-react-native/icons/volume-x';
import { useSyncExternalStore } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';
import { isSoundLocked, onSoundUnlocked } from '@/src/device/soundLock';

export function SoundLockNotice() {
  const { t } = useWording();
  const isLocked = useSyncExternalStore(onSoundUnlocked, isSoundLocked);
  return isLocked && <Notice icon={VolumeX} status="warning" title={t('alarm_tap_for_sound')} />;
}
