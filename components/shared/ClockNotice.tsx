import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { clockStore, setClockOffset } from '@/src/device/clock';
import { isNoticeableOffset } from '@/src/domain/clockOffset';
import { DAY_MS, istDate, minutesBetween } from '@/src/domain/time';

/** Says that the phone's clock is wrong, when it is wrong enough to puzzle. */
export function ClockNotice() {
  const { offsetMs } = useStore(clockStore);
  return isNoticeableOffset(offsetMs) && <WrongClock offsetMs={offsetMs} />;
}

function WrongClock({ offsetMs }: { offsetMs: number }) {
  const { t, duration, date, time } = useWording();
  const nowMs = useNow();
  const days = Math.round(Math.abs(offsetMs) / DAY_MS);
  const by =
    days > 1
      ? t('duration_days', { count: days })
      : duration(minutesBetween(0, Math.abs(offsetMs)));
  return (
    <Notice
      icon={ClockAlert}
      status="warning"
      title={t(offsetMs > 0 ? 'clock_behind' : 'clock_ahead', { by })}
      detail={t('clock_corrected', { date: date(istDate(nowMs)), time: time(nowMs) })}
    >
      {/* With no signal, Seeti cannot always tell that the clock has been set. */}
      <Button
        variant="secondary"
        label={t('clock_set_right')}
        onPress={() => void setClockOffset(0).catch(reportFailedSave)}
      />
    </Notice>
  );
}
