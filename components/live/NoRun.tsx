import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { NoAnswer } from '@/components/shared/NoAnswer';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { LiveRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';
import { runDaysAround } from '@/src/domain/run/nearbyRuns';

const SKELETON_HEIGHTS = [212, 280];

/** Why there is no status to show. */
export function NoRun({ run }: { run: LiveRun }) {
  const wording = useWording();
  const { t } = wording;
  const { result, route, schedule } = run;
  if (run.isDeciding) return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (!run.doesNotRun) {
    // With no report to be had, it is the route that can say whether the train exists.
    const isUpToRoute = result.error?.kind === 'noProvider' || result.error?.kind === 'notFound';
    return <NoAnswer result={isUpToRoute ? route : result} skeletonHeights={SKELETON_HEIGHTS} />;
  }

  const isRefused = result.error?.kind === 'doesNotRun';
  const runDays = result.error?.details.runDays ?? schedule?.train.runDays ?? [];
  const refusedDates = [run.startDate, ...(schedule?.exceptionDates ?? [])];
  const { latest, next } = runDaysAround(runDays, refusedDates, run.nowMs);
  return (
    <>
      {!isRefused && <TimetableNotice timetable={schedule?.timetable} />}
      <EmptyState
        icon={CalendarOff}
        title={t('does_not_run')}
        hint={runDays.includes(true) ? wording.runDays(runDays) : undefined}
      >
        {latest && (
          <Button
            label={t('live_latest_run', { date: wording.date(latest) })}
            onPress={() => run.chooseDate(latest)}
          />
        )}
        {next && (
          <Button
            variant="secondary"
            label={t('live_next_run', { date: wording.date(next) })}
            onPress={() => run.chooseDate(next)}
          />
        )}
      </EmptyState>
    </>
  );
}
