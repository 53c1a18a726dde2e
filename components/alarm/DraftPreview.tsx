import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { TimetableNotice } from '@/components/shared/TimetableNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { destinationName } from '@/src/alarm/texts';
import { usesLocation, type AlarmDraft } from '@/src/domain/alarm/alarm';
import { estimateRing } from '@/src/domain/alarm/estimate';
import type { Position } from '@/src/domain/geo';
import type { Provenance } from '@/src/domain/records/reply';
import { EstimateCard } from './EstimateCard';
import { SilentModeNotice } from './Limits';
import { RunWarning } from './RunWarning';

interface Props {
  draft: AlarmDraft;
  timetable?: Provenance['timetable'] | null;
  isPositionUnconfirmed: boolean;
  isTrainUnconfirmed: boolean;
  phone: Position | null;
  triggerKm: number;
  onChangeTrigger: (triggerKm: number) => void;
  onOnBoard: () => void;
}

function cautionsOf({ draft, isPositionUnconfirmed, isTrainUnconfirmed }: Props) {
  const cautions = [
    isTrainUnconfirmed && 'unknown_train',
    draft.destLat === null && !draft.isMeeting && 'by_time',
    usesLocation(draft) && draft.otherPosition !== null && 'two_positions',
    usesLocation(draft) && isPositionUnconfirmed && 'unconfirmed',
  ] as const;
  return cautions.filter((caution) => caution !== false);
}

/** What saving would lead to: when it rings, after anything that is out of the ordinary. */
export function DraftPreview(props: Props) {
  const { draft, phone, triggerKm, onChangeTrigger } = props;
  const { t, km, moment, language } = useWording();
  const nowMs = useNow();
  const estimate = estimateRing(draft, triggerKm, phone, nowMs);
  const { distanceKm, shorterTriggerKm, sleepsUntilMs } = estimate;
  const { report } = draft;
  const station = destinationName(draft, language);
  const names = { station, train: draft.trainNumber ?? '' };

  return (
    <>
      <RunWarning
        warning={report?.change ?? (report?.hasReachedStop ? 'reached' : null)}
        station={station}
      />
      {sleepsUntilMs !== null && !draft.isMeeting && (
        <Notice
          icon={Moon}
          status="warning"
          title={t('alarm_sleeps_title', { time: moment(sleepsUntilMs, nowMs) })}
          detail={t('alarm_sleeps_detail')}
        >
          <Button variant="secondary" label={t('alarm_sleeps_fix')} onPress={props.onOnBoard} />
        </Notice>
      )}
      {cautionsOf(props).map((caution) => (
        <Notice
          key={caution}
          icon={TriangleAlert}
          status="warning"
          title={t(`alarm_${caution}_title`, names)}
          detail={t(`alarm_${caution}_detail`, names)}
        />
      ))}
      <SilentModeNotice alarm={draft} />
      {estimate.isInside && distanceKm !== null ? (
        <Notice
          icon={BellRing}
          status="warning"
          title={t('alarm_inside_title', { station, distance: km(distanceKm) })}
          detail={t('alarm_inside_detail')}
        >
          {shorterTriggerKm !== null && (
            <Button
              label={t('alarm_ring_at', { distance: km(shorterTriggerKm) })}
              onPress={() => onChangeTrigger(shorterTriggerKm)}
            />
          )}
        </Notice>
      ) : (
        !report?.change && (
          <EstimateCard
            draft={draft}
            estimate={estimate}
            nowMs={nowMs}
            onChangeTrigger={onChangeTrigger}
          />
        )
      )}
      <TimetableNotice timetable={props.timetable} />
    </>
  );
}
