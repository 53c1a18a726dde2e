import { DataNotices } from '@/components/shared/DataNotices';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import type { ShownRun } from '@/hooks/useLiveRun';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { headline } from './headline';
import { RideNotice } from './RideNotice';
import { RunFacts } from './RunFacts';
import { RunHero } from './RunHero';
import { RunNotices } from './RunNotices';

/** The main card, between what says where it came from and what casts doubt on it. */
export function RunSummary({ run, showsFacts }: { run: ShownRun; showsFacts: boolean }) {
  const { status, own, result, schedule, nowMs } = run;
  const told = headline(status, own, {
    wording: useWording(),
    stationName: useStationName(),
    nowMs,
  });
  const { disruption } = run;
  const isInHeadline =
    disruption?.kind === 'cancelled' ||
    (disruption?.kind === 'rescheduled' && status.runState === 'notStarted');
  const noticed = isInHeadline ? null : disruption;

  return (
    <>
      {status.source === 'phone' ? (
        <>
          {run.isSample && <SampleNotice />}
          {(!run.isSeenNow || schedule?.timetable?.isOlder) && (
            <TimetableNotice timetable={schedule?.timetable} />
          )}
        </>
      ) : (
        <DataNotices result={{ ...result, data: result.data ?? schedule }} />
      )}
      <RideNotice run={run} />
      <RunHero run={run} told={told} disruption={noticed}>
        {showsFacts && <RunFacts run={run} stop={told.stop} />}
      </RunHero>
      <RunNotices status={status} announced={noticed ? undefined : status.notices} nowMs={nowMs} />
    </>
  );
}
