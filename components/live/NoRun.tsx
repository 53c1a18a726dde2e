import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { LiveRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';
import { latestStartDate } from '@/src/domain/live/runs';

const SKELETON_HEIGHTS = [212, 280];

/** Why there is no status to show. */
export function NoRun({
  run,
  onChooseDate,
}: {
  run: LiveRun;
  onChooseDate: (startDate: string) => void;
}) {
  const wording = useWording();
  const { t } = wording;
  const { error, isOffline } = run.result;
  if (run.isDeciding) return <Skeleton heights={SKELETON_HEIGHTS} />;

  // With no network the saved timetable can still tell.
  const isOffDay = run.choices.some(
    ({ startDate, state }) => startDate === run.startDate && state === 'noRun',
  );
  if (error?.kind !== 'doesNotRun' && !(isOffline && isOffDay)) {
    return <NoAnswer result={run.result} skeletonHeights={SKELETON_HEIGHTS} />;
  }

  const runDays = error?.details.runDays ?? run.schedule?.train.runDays;
  const latest = runDays && latestStartDate(runDays, run.startDate, run.nowMs);
  return (
    <EmptyState
      icon={CalendarOff}
      title={t('does_not_run')}
      hint={latest ? wording.runDays(runDays) : undefined}
    >
      {latest && (
        <Button
          label={t('live_latest_run', { date: wording.date(latest) })}
          onPress={() => onChooseDate(latest)}
        />
      )}
    </EmptyState>
  );
}
