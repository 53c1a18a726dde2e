import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useWording } from '@/hooks/useWording';
import { openSettingsFor, readinessStore, readMissingItems } from '@/src/alarm/readiness';

/** For a trip whose watch or reminder relies on a permission that can be taken back. */
export function NoticesOffWarning() {
  const { t } = useWording();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) void readMissingItems();
  }, [isAppActive]);
  const isOff = useStore(readinessStore, ({ rows }) =>
    rows.some(({ item, isReady }) => item === 'notifications' && !isReady),
  );
  if (!isOff) return null;
  return (
    <Notice icon={BellOff} status="bad" title={t('trip_notices_off')}>
      <Button label={t('trip_open_settings')} onPress={() => openSettingsFor('notifications')} />
    </Notice>
  );
}
