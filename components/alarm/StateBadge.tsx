import { Badge } from '@/components/ui/Badge';
import type { Status } from '@/constants/colors';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import type { Alarm } from '@/src/domain/alarm/alarm';

const LOOKS: Record<Alarm['state'], [TextKey, Status]> = {
  Armed: ['alarm_state_armed', 'good'],
  Ringing: ['alarm_state_ringing', 'warning'],
  Snoozed: ['alarm_state_snoozed', 'warning'],
  Done: ['alarm_state_done', 'neutral'],
  Cancelled: ['alarm_state_cancelled', 'neutral'],
};

export function StateBadge({ state, isInDoubt }: Pick<Alarm, 'state'> & { isInDoubt?: boolean }) {
  const [label, status] = LOOKS[state];
  return <Badge label={useWording().t(label)} status={isInDoubt ? 'warning' : status} />;
}
