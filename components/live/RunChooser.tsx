import { Segmented } from '@/components/ui/Segmented';
import type { TextKey } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import type { RunChoice } from '@/src/domain/live/runs';
import { daysBetween, istDate } from '@/src/domain/time';

const DAYS_AGO: TextKey[] = ['today', 'yesterday', 'live_day_before'];

const STATE_HINTS: Partial<Record<RunChoice['state'], TextKey>> = {
  running: 'live_run_running',
  notStarted: 'live_run_not_started',
  arrived: 'live_run_arrived',
  cancelled: 'live_run_cancelled',
  noRun: 'live_run_none',
};

interface Props {
  choices: RunChoice[];
  value: string | null;
  nowMs: number;
  onChange: (startDate: string) => void;
}

export function RunChooser({ choices, nowMs, ...choice }: Props) {
  const { t, date, dayMonth, weekday } = useWording();
  const options = choices.map(({ startDate, state }) => {
    const daysAgo = daysBetween(startDate, istDate(nowMs));
    // With a fourth choice, only dates are short enough to fit on one line.
    const dayKey =
      choices.length > DAYS_AGO.length && daysAgo !== 0 ? undefined : DAYS_AGO[daysAgo];
    const hintKey = STATE_HINTS[state];
    return {
      value: startDate,
      label: dayKey ? t(dayKey) : dayMonth(startDate),
      hint: hintKey ? t(hintKey) : (dayKey ? date : weekday)(startDate),
    };
  });
  return <Segmented label={t('live_start_date')} options={options} {...choice} />;
}
