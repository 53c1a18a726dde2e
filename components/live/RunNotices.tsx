import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';
import { staleReportMin } from '@/src/domain/run/progress';
import type { LiveStatus } from '@/src/domain/records/live';
import { longDuration } from './stopWords';

interface Props {
  status: LiveStatus;
  /** The railway's own words. */
  announced?: string[];
  nowMs: number;
}

/** What the main card leaves unsaid. Draws nothing for a normal run. */
export function RunNotices({ status, announced = [], nowMs }: Props) {
  const wording = useWording();
  const { t } = wording;
  const reportAgeMin = staleReportMin(status, nowMs);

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
      {announced.length > 0 && (
        <Notice icon={Megaphone} title={t('live_railway_notice')} detail={announced.join(' ')} />
      )}
    </>
  );
}
