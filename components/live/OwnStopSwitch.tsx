import { OWN_STOP_MARKS } from '@/components/shared/OwnStopBadge';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ShownRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';
import type { LiveStop } from '@/src/domain/records/live';
import { journeyStops } from '@/src/domain/run/journey';
import { changedEnds } from '@/src/domain/run/ownStops';

interface Props {
  end: 'from' | 'to';
  run: ShownRun;
  stop: LiveStop;
  isToCome: boolean;
}

/** Marks a station as where the traveller boards, or gets off. */
export function OwnStopSwitch({ end, run, stop, isToCome }: Props) {
  const { status, own, ends } = run;
  const { t, clock } = useWording();
  const timeOf = (call: LiveStop) => (end === 'from' ? call.schDep : call.schArr);
  const isInTime = isToCome || (end === 'from' && stop.progress === 'here');
  if (stop !== own[end] && !(isInTime && timeOf(stop))) return null;

  const marked = changedEnds(status.stops, ends, { [`${end}Code`]: stop.stationCode });
  const usedCall = journeyStops(status.stops, marked, status)?.[end] ?? stop;
  const otherTime = usedCall === stop ? null : timeOf(usedCall);
  return (
    <SwitchRow
      icon={OWN_STOP_MARKS[end].icon}
      title={t(OWN_STOP_MARKS[end].key)}
      subtitle={
        otherTime
          ? t('live_other_call_hint', { time: clock(otherTime) })
          : t(end === 'from' ? 'live_boarding_hint' : 'live_my_stop_hint')
      }
      value={stop.stationCode === own[end]?.stationCode}
      onChange={(isOn) => run.setEnds({ [`${end}Code`]: isOn ? stop.stationCode : null })}
    />
  );
}
