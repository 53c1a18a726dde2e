import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/ui/Button';
import { useAlarmAtRisk } from '@/hooks/useAlarmAtRisk';
import type { LiveRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';

interface Props {
  run: LiveRun;
  onOpenAlarm: () => void;
  onSetAlarm: () => void;
}

export function RunFooter({ run: { onBoard, hasAlarm }, onOpenAlarm, onSetAlarm }: Props) {
  const { ride, start, stop } = onBoard;
  const { t } = useWording();
  const isAtRisk = useAlarmAtRisk();
  return (
    <>
      {ride ? (
        <Button
          fill
          variant="accent"
          icon={Check}
          label={t('live_on_board')}
          aria-label={t('live_on_board_stop')}
          onPress={stop}
        />
      ) : (
        <Button
          fill
          variant="secondary"
          icon={LocateFixed}
          label={t('live_on_board')}
          onPress={start}
        />
      )}
      {hasAlarm ? (
        <Button
          fill
          variant={isAtRisk ? 'danger' : 'primary'}
          icon={isAtRisk ? TriangleAlert : AlarmClockCheck}
          label={t(isAtRisk ? 'alarm_may_not_ring' : 'live_alarm_on')}
          onPress={onOpenAlarm}
        />
      ) : (
        <Button fill icon={AlarmClock} label={t('live_set_alarm')} onPress={onSetAlarm} />
      )}
    </>
  );
}
