import BookOpen from 'lucide-react-native/icons/book-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';
import type { Provenance } from '@/src/domain/records/reply';

interface Props {
  timetable: Provenance['timetable'] | null;
  isOffline?: boolean;
}

/** Says that an answer is by timetable, and of which month. */
export function TimetableNotice({ timetable, isOffline }: Props) {
  const { t, month } = useWording();
  if (!timetable) return null;
  return (
    <View testID="timetable-notice">
      <Notice
        icon={isOffline ? WifiOff : BookOpen}
        status={isOffline || timetable.isOlder ? 'warning' : 'neutral'}
        title={t(isOffline ? 'timetable_notice_offline' : 'timetable_notice', {
          month: month(timetable.month),
        })}
        detail={timetable.isOlder ? t('timetable_older') : undefined}
        maxFontSizeMultiplier={1.3}
      />
    </View>
  );
}
