import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '@/components/ui/Notice';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import type { RunChange } from '@/src/domain/alarm/runFacts';

type Warning = RunChange | 'reached';

const WORDS: Record<Warning, [title: TextKey, detail: TextKey]> = {
  cancelled: ['alarm_changed_title', 'alarm_changed_cancelled'],
  diverted: ['alarm_changed_title', 'alarm_changed_route'],
  endsShort: ['alarm_changed_title', 'alarm_changed_ends_short'],
  reached: ['alarm_reached_title', 'alarm_reached_detail'],
};

/** Why the linked run will not bring the traveller to the stop. */
export function RunWarning({ warning, station }: { warning: Warning | null; station: string }) {
  const { t } = useWording();
  if (!warning) return null;
  const [title, detail] = WORDS[warning];
  return (
    <Notice
      icon={TriangleAlert}
      status={warning === 'reached' ? 'warning' : 'bad'}
      title={t(title, { station })}
      detail={t(detail)}
    />
  );
}
