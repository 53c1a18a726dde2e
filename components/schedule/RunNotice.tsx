import Radio from 'lucide-react-native/icons/radio';
import { Notice } from '@/components/ui/Notice';
import type { RailResult } from '@/hooks/useRailQuery';
import { useWording } from '@/hooks/useWording';
import { staleReportMin } from '@/src/domain/run/progress';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Reply } from '@/src/domain/records/reply';

interface Props {
  /** Null when no run is under way. */
  run: RailResult<Reply<LiveStatus>> | null;
  nowMs: number;
}

/** Names the run that the table's actual times are from, or says why it has none. */
export function RunNotice({ run, nowMs }: Props) {
  const { t, date, moment } = useWording();
  if (!run || run.error?.kind === 'doesNotRun')
    return <Notice icon={Radio} title={t('schedule_run_none')} />;

  const live = run.data;
  if (!live) {
    const hasFailed = run.error !== null || run.isOffline;
    return (
      <Notice icon={Radio} title={t(hasFailed ? 'schedule_run_failed' : 'schedule_run_loading')} />
    );
  }

  const day = { date: date(live.startDate) };
  if (live.runState === 'cancelled')
    return <Notice icon={Radio} status="bad" title={t('schedule_run_cancelled', day)} />;
  if (!live.isTracked) return <Notice icon={Radio} title={t('schedule_run_untracked', day)} />;
  return (
    <Notice
      icon={Radio}
      status={staleReportMin(live, nowMs) === null ? 'neutral' : 'warning'}
      title={t(live.runState === 'notStarted' ? 'schedule_run_not_started' : 'schedule_run', day)}
      detail={t('schedule_run_reported', { time: moment(live.updatedAt ?? live.fetchedAt, nowMs) })}
    />
  );
}
