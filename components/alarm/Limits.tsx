import AppWindow from 'lucide-react-native/icons/app-window';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';
import { usesLocation, type AlarmDraft } from '@/src/domain/alarm/alarm';

const ICONS = { android: Power, ios: Volume2, web: AppWindow };
const PLATFORM = Platform.OS === 'android' || Platform.OS === 'ios' ? Platform.OS : 'web';

type Subject = Omit<AlarmDraft, 'report'>;

export function PrivacyRow() {
  const { t } = useWording();
  return (
    <ListRow icon={ShieldCheck} title={t('alarm_private')} subtitle={t('alarm_private_detail')} />
  );
}

/** Only location keeps an iPhone's app running, and only a running app is heard on silent. */
export function SilentModeNotice({ alarm }: { alarm: Subject }) {
  const { t } = useWording();
  if (PLATFORM !== 'ios' || usesLocation(alarm)) return null;
  return (
    <Notice
      icon={Volume2}
      status="warning"
      title={t('alarm_silent_title')}
      detail={t('alarm_silent_detail')}
    />
  );
}

/** What can still silence an alarm here, and no checklist can detect. */
export function Limits({ alarm }: { alarm?: Subject }) {
  const { t } = useWording();
  return (
    <Card padding="list">
      <ListRow
        icon={ICONS[PLATFORM]}
        title={t(`alarm_limit_${PLATFORM}`)}
        subtitle={t(`alarm_limit_${PLATFORM}_detail`)}
      />
      {alarm && !alarm.run && (
        <ListRow
          icon={Hourglass}
          title={t('alarm_limit_day')}
          subtitle={t('alarm_limit_day_detail')}
        />
      )}
      {(!alarm || usesLocation(alarm)) && <PrivacyRow />}
    </Card>
  );
}
