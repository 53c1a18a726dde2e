import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Radio from 'lucide-react-native/icons/radio';
import { Notice } from '@/components/ui/Notice';
import type { OpenJourney } from '@/hooks/useJourney';
import { useHasProvider } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { staleReportMin } from '@/src/domain/run/progress';

/** Names the run that the table's actual times are from, or says why it has none. */
export function RunNotice({ journey }: { journey: OpenJourney }) {
  const { status, result, nowMs } = journey;
  const { t, date, moment } = useWording();
  const hasProvider = useHasProvider();
  const day = { date: date(journey.startDate) };
  if (journey.doesNotRun) return <Notice icon={CalendarOff} title={t('does_not_run')} />;
  const hasNoTimes = status?.runState === 'cancelled' || status?.runState === 'notStarted';
  if (!hasProvider || hasNoTimes) return null;

  if (!status || journey.isAwaitingReport)
    return <Notice icon={Radio} title={t('schedule_run_loading')} />;
  if (status.asOfMs === null) {
    const hasFailed = !result.data && result.error?.kind !== 'notFound';
    return (
      <Notice
        icon={Radio}
        title={t(hasFailed ? 'schedule_run_failed' : 'schedule_run_untracked', day)}
      />
    );
  }
  return (
    <Notice
      icon={Radio}
      status={staleReportMin(status, nowMs) === null ? 'neutral' : 'warning'}
      title={t('schedule_run', day)}
      detail={t('schedule_run_reported', { time: moment(status.asOfMs, nowMs) })}
    />
  );
}
