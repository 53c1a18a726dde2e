import { Segmented } from '@/components/ui/Segmented';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import { daysBetween, istDate } from '@/src/domain/time';

const DAY_KEYS: TextKey[] = ['run_day_before', 'yesterday', 'today', 'tomorrow'];
/** With more, only dates are short enough to fit on one line. */
const MOST_NAMED_DAYS = 3;

interface Props {
  /** `stateKey` is left out where the run's state is not known. */
  dates: { startDate: string; stateKey?: TextKey }[];
  value: string | null;
  nowMs: number;
  onChange: (startDate: string) => void;
  maxFontSizeMultiplier?: number;
}

export function StartDates({ dates, nowMs, ...choice }: Props) {
  const { t, date, dayMonth, weekday } = useWording();
  const options = dates.map(({ startDate, stateKey }) => {
    const days = daysBetween(istDate(nowMs), startDate);
    const dayKey = dates.length <= MOST_NAMED_DAYS || days === 0 ? DAY_KEYS[days + 2] : undefined;
    return {
      value: startDate,
      label: dayKey ? t(dayKey) : dayMonth(startDate),
      hint: stateKey ? t(stateKey) : (dayKey ? date : weekday)(startDate),
    };
  });
  return <Segmented label={t('run_start_date')} options={options} {...choice} />;
}
