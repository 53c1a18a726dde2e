import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import type { RailResult } from '@/hooks/useRailQuery';
import { useWording } from '@/hooks/useWording';
import type { Provenance } from '@/src/domain/records/reply';
import { MINUTE_MS } from '@/src/domain/time';
import { SampleNotice } from './SampleNotice';
import { TimetableNotice } from './TimetableNotice';

/** A copy younger than this needs no notice while it is being refreshed. */
const RECENT_MS = 5 * MINUTE_MS;

interface Props {
  result: Pick<RailResult<Provenance>, 'data' | 'error' | 'isOffline' | 'isFetching'>;
}

/** Says when the data on show is invented, old or by timetable. Draws nothing for fresh, real data. */
export function DataNotices({ result }: Props) {
  const { sample, timetable } = result.data ?? {};
  // The timetable's notice leaves its room behind, so the provider's answer moves nothing below it.
  const [heldHeight, setHeldHeight] = useState(0);
  if (timetable)
    return (
      <View
        key="timetable"
        onLayout={({ nativeEvent }) => setHeldHeight(nativeEvent.layout.height)}
      >
        <TimetableNotice timetable={timetable} isOffline={result.isOffline} />
      </View>
    );
  if (heldHeight > 0 && result.data && !sample)
    return (
      <View style={{ minHeight: heldHeight }}>
        <AgeNotice result={result} followsTimetable />
      </View>
    );
  return (
    <>
      {sample && <SampleNotice offersWayBack />}
      <AgeNotice result={result} />
    </>
  );
}

function AgeNotice({ result, followsTimetable }: Props & { followsTimetable?: boolean }) {
  const { data, error, isOffline, isFetching } = result;
  const wording = useWording();
  const nowMs = useNow();
  if (!data) return null;

  const { t } = wording;
  const since = { time: wording.moment(data.fetchedAt, nowMs) };
  const reopensAt = error?.details?.reopensAt;
  if (isOffline)
    return <Notice icon={WifiOff} status="warning" title={t('offline_since', since)} />;
  if (reopensAt) {
    const detail = t('closed_until', { time: wording.time(reopensAt) });
    return <Notice icon={Moon} status="warning" title={t('stale_since', since)} detail={detail} />;
  }
  if (error || data.stale)
    return <Notice icon={Clock} status="warning" title={t('stale_since', since)} />;
  const isOld = nowMs - Date.parse(data.fetchedAt) > RECENT_MS;
  if (isFetching && isOld) return <Notice icon={Clock} title={t('updating_since', since)} />;
  return followsTimetable ? <Notice icon={Check} title={t('timetable_replaced')} /> : null;
}
