import AppWindow from 'lucide-react-native/icons/app-window';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useWording } from '@/hooks/useWording';

const ICONS = { android: Power, ios: Volume2, web: AppWindow };
const PLATFORM = Platform.OS === 'android' || Platform.OS === 'ios' ? Platform.OS : 'web';

export function PrivacyRow() {
  const { t } = useWording();
  return (
    <ListRow icon={ShieldCheck} title={t('alarm_private')} subtitle={t('alarm_private_detail')} />
  );
}

/** What can still silence an alarm here, and no checklist can detect. */
export function Limits() {
  const { t } = useWording();
  return (
    <Card padding="list">
      <ListRow
        icon={ICONS[PLATFORM]}
        title={t(`alarm_limit_${PLATFORM}`)}
        subtitle={t(`alarm_limit_${PLATFORM}_detail`)}
      />
      <PrivacyRow />
    </Card>
  );
}
