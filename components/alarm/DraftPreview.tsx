import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TextKey } from '@/constants/i18n';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { destinationName } from '@/src/alarm/texts';
import type { AlarmDraft } from '@/src/domain/alarm/alarm';
import { estimateRing } from '@/src/domain/alarm/estimate';
import type { Position } from '@/src/domain/geo';
import { EstimateCard } from './EstimateCard';

interface Props {
  draft: AlarmDraft;
  isPositionUnconfirmed: boolean;
  phone: Position | null;
  triggerKm: number;
  onChangeTrigger: (triggerKm: number) => void;
  onTravellingNow: () => void;
}

/** What saving would lead to: when it rings, after anything that is out of the ordinary. */
export function DraftPreview({
  draft,
  isPositionUnconfirmed,
  phone,
  triggerKm,
  onChangeTrigger,
  onTravellingNow,
}: Props) {
  const { t, km, moment, language } = useWording();
  const nowMs = useNow();
  const estimate = estimateRing(draft, triggerKm, phone, nowMs);
  const { distanceKm, shorterTriggerKm, sleepsUntilMs } = estimate;
  const { report } = draft;
  const station = destinationName(draft, language);
  const warning = (title: TextKey, detail: TextKey) => (
    <Notice
      icon={TriangleAlert}
      status="warning"
      title={t(title, { station })}
      detail={t(detail)}
    />
  );

  return (
    <>
      {sleepsUntilMs !== null && (
        <Notice
          icon={Moon}
          status="warning"
          title={t('alarm_sleeps_title', { time: moment(sleepsUntilMs, nowMs) })}
          detail={t('alarm_sleeps_detail')}
        >
          <Button variant="secondary" label={t('alarm_sleeps_fix')} onPress={onTravellingNow} />
        </Notice>
      )}
      {report?.change &&
        warning(
          'alarm_changed_title',
          report.change === 'cancelled' ? 'alarm_changed_cancelled' : 'alarm_changed_route',
        )}
      {report?.hasReachedStop && warning('alarm_reached_title', 'alarm_reached_detail')}
      {draft.otherPosition && warning('alarm_two_positions_title', 'alarm_two_positions_detail')}
      {isPositionUnconfirmed && warning('alarm_unconfirmed_title', 'alarm_unconfirmed_detail')}
      {estimate.isInside && distanceKm !== null ? (
        <Notice
          icon={BellRing}
          status="warning"
          title={t('alarm_inside_title', { station, distance: km(distanceKm) })}
          detail={t('alarm_inside_detail')}
        >
          {shorterTriggerKm !== null && (
            <Button
              label={t('alarm_inside_fix', { distance: km(shorterTriggerKm) })}
              onPress={() => onChangeTrigger(shorterTriggerKm)}
            />
          )}
        </Notice>
      ) : (
        !report?.change && <EstimateCard estimate={estimate} nowMs={nowMs} />
      )}
    </>
  );
}
