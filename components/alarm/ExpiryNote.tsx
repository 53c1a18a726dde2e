import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { renewAlarm } from '@/src/alarm/actions';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { lapsesAtMs } from '@/src/domain/alarm/expiry';
import { HOUR_MS } from '@/src/domain/time';

/** Whoever goes to sleep now could sleep through it. */
const SOON_MS = 12 * HOUR_MS;

export function ExpiryNote({ alarm }: { alarm: Alarm }) {
  const { t, moment } = useWording();
  const nowMs = useNow();
  const atMs = lapsesAtMs(alarm);
  if (atMs === null) return null;
  const isSoon = atMs - nowMs <= SOON_MS;
  return (
    <Notice
      icon={Hourglass}
      status={isSoon ? 'warning' : 'neutral'}
      title={t('alarm_lapses_title', { time: moment(atMs, nowMs) })}
      detail={t('alarm_lapses_detail')}
    >
      {isSoon && <Button label={t('alarm_renew')} onPress={renewAlarm} />}
    </Notice>
  );
}
