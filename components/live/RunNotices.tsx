import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '@/components/ui/Notice';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { staleReportMin } from '@/src/domain/run/progress';
import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import { longDuration } from './stopWords';

const MOST_STOPS_NAMED = 4;

interface Props {
  live: LiveStatus;
  myStop?: LiveStop;
  nowMs: number;
}

/** What is out of the ordinary about a run. Draws nothing for a normal one. */
export function RunNotices({ live, myStop, nowMs }: Props) {
  const wording = useWording();
  const { t } = wording;
  const stationName = useStationName();
  const nameOf = (stop: LiveStop) => stationName(stop.stationCode, stop.stationName);
  const reportAgeMin = staleReportMin(live, nowMs);
  const skipped =
    live.runState === 'cancelled' ? [] : live.stops.filter((stop) => stop.progress === 'skipped');

  const names = skipped.map(nameOf);
  const missed =
    names.length > MOST_STOPS_NAMED
      ? t('live_misses_many', {
          count: names.length,
          first: names[0] ?? '',
          last: names.at(-1) ?? '',
        })
      : t('live_misses', { stations: names.join(', ') });
  const announced = live.notices?.join(' ');

  return (
    <>
      {reportAgeMin !== null && (
        <Notice
          icon={Clock}
          status="warning"
          title={t('live_report_old', { duration: longDuration(reportAgeMin, wording) })}
          detail={t('live_report_old_hint')}
        />
      )}
      {myStop && skipped.includes(myStop) && (
        <Notice
          icon={TriangleAlert}
          status="bad"
          title={t('live_misses_my_stop', { station: nameOf(myStop) })}
        />
      )}
      {live.isDiverted || skipped.length > 0 ? (
        <Notice
          icon={Split}
          status="warning"
          title={t(live.isDiverted ? 'live_diverted' : 'live_partly_cancelled')}
          detail={skipped.length > 0 ? missed : announced}
        />
      ) : announced ? (
        <Notice icon={Megaphone} title={t('live_railway_notice')} detail={announced} />
      ) : null}
    </>
  );
}
