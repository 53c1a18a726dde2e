import Settings from 'lucide-react-native/icons/settings';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import { hasSettingsFor, LOCATION_ITEMS, openSettingsFor } from '@/src/alarm/readiness';
import type { ReadinessItem } from '@/src/domain/alarm/alarm';
import { PrivacyRow } from './Limits';

function explanation(item: ReadinessItem): TextKey {
  if (item === 'notifications') return 'alarm_blocked_notifications';
  if (item === 'exactAlarms') return 'alarm_blocked_exact_alarms';
  if (item === 'locationOn') return 'alarm_blocked_location_on';
  return Platform.OS === 'web' ? 'alarm_blocked_browser' : 'alarm_blocked_location';
}

interface Props {
  /** What the traveller refused. */
  item: ReadinessItem;
  isRetrying: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function BlockedSheet({ item, isRetrying, onRetry, onClose }: Props) {
  const { t } = useWording();
  const hasSettings = hasSettingsFor(item);
  const waysOn = (
    <>
      {hasSettings && (
        <Button
          size="large"
          icon={Settings}
          label={t('alarm_open_settings')}
          onPress={() => void openSettingsFor(item)}
        />
      )}
      <Button
        variant={hasSettings ? 'secondary' : 'primary'}
        label={t('try_again')}
        loading={isRetrying}
        onPress={onRetry}
      />
    </>
  );
  return (
    <Sheet visible title={t('alarm_not_saved')} onClose={onClose} footer={waysOn}>
      <Text>{t(explanation(item))}</Text>
      {LOCATION_ITEMS.includes(item) && <PrivacyRow />}
    </Sheet>
  );
}
