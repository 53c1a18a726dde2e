import type { LucideIcon } from 'lucide-react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import { fixReadiness } from '@/src/alarm/actions';
import { soundCheckStore } from '@/src/alarm/phoneLayers';
import { readinessStore, type ReadinessRow } from '@/src/alarm/readiness';
import { startTestRing, stopSoundCheck } from '@/src/alarm/soundCheck';
import type { ReadinessItem } from '@/src/domain/alarm/alarm';

const IS_BROWSER = Platform.OS === 'web';

const ITEMS: Record<ReadinessItem, [icon: LucideIcon, title: TextKey, whenMissing: TextKey]> = {
  location: [
    LocateFixed,
    'alarm_ready_location',
    IS_BROWSER ? 'alarm_ready_browser_missing' : 'alarm_ready_location_missing',
  ],
  locationOn: [Navigation, 'alarm_ready_location_on', 'alarm_ready_location_on_missing'],
  notifications: [Bell, 'alarm_ready_notifications', 'alarm_ready_notifications_missing'],
  doNotDisturb: [CircleMinus, 'alarm_ready_dnd', 'alarm_ready_dnd_missing'],
  volume: [Volume2, 'alarm_ready_volume', 'alarm_ready_volume_missing'],
  fullScreen: [Smartphone, 'alarm_ready_full_screen', 'alarm_ready_full_screen_missing'],
  exactAlarms: [Timer, 'alarm_ready_exact_alarms', 'alarm_ready_exact_alarms_missing'],
  battery: [BatteryMedium, 'alarm_ready_battery', 'alarm_ready_battery_missing'],
};

const WHEN_READY: Partial<Record<ReadinessItem, TextKey>> = {
  locationOn: 'alarm_ready_on',
  doNotDisturb: 'alarm_ready_dnd_met',
  volume: 'alarm_ready_volume_met',
};

/** "Ready to wake you". What needs fixing comes first. */
export function Checklist() {
  const { rows } = useStore(readinessStore);
  return (
    <Card padding="list">
      {rows.map((row) => !row.isReady && <MissingRow key={row.item} {...row} />)}
      {rows.map(({ item, isReady }) => isReady && <ReadyRow key={item} item={item} />)}
      <TestRingRow />
    </Card>
  );
}

function ReadyRow({ item }: Pick<ReadinessRow, 'item'>) {
  const { t } = useWording();
  const [icon, title] = ITEMS[item];
  return (
    <ListRow
      icon={icon}
      title={t(title)}
      subtitle={t(WHEN_READY[item] ?? 'alarm_ready_allowed')}
      trailing={<Icon glyph={CircleCheck} tone="good" />}
    />
  );
}

function MissingRow({ item, isEssential }: ReadinessRow) {
  const { t } = useWording();
  const [hasTried, setHasTried] = useState(false);
  const [icon, title, whenMissing] = ITEMS[item];
  return (
    <>
      <ListRow
        icon={icon}
        title={t(title)}
        subtitle={t(whenMissing)}
        trailing={<Badge label={t('alarm_ready_fix')} status={isEssential ? 'bad' : 'warning'} />}
        onPress={() => void fixReadiness(item).then(() => setHasTried(true))}
      />
      {/* A page cannot open the browser's settings, so it says where they are. */}
      {IS_BROWSER && hasTried && <FieldError message={t('alarm_blocked_browser')} />}
    </>
  );
}

function TestRingRow() {
  const { t } = useWording();
  const isPlaying = useStore(soundCheckStore, ({ playing }) => playing?.isTestRing === true);
  return (
    <ListRow
      icon={Volume2}
      title={t(isPlaying ? 'alarm_test_stop' : 'alarm_test')}
      subtitle={t(isPlaying ? 'alarm_test_playing' : 'alarm_test_hint')}
      trailing={<Icon glyph={isPlaying ? CircleStop : CirclePlay} />}
      onPress={isPlaying ? stopSoundCheck : startTestRing}
    />
  );
}
