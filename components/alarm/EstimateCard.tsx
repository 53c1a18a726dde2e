import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { usesLocation, type AlarmDraft } from '@/src/domain/alarm/alarm';
import type { RingEstimate } from '@/src/domain/alarm/estimate';
import { istDate } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

interface Props {
  draft: AlarmDraft;
  estimate: RingEstimate;
  nowMs: number;
  onChangeTrigger: (triggerKm: number) => void;
}

function headline({ estimate, nowMs }: Props, { t, date, time, duration, km }: Wording) {
  const { timing, leadMin, distanceKm, longerTriggerKm } = estimate;
  if (!timing) {
    return {
      lead: t('alarm_estimate_untimed'),
      figure: duration(leadMin),
      aside: distanceKm === null ? null : t('alarm_estimate_away', { distance: km(distanceKm) }),
    };
  }
  const day = istDate(timing.ringsAtMs);
  return {
    lead: t(day === istDate(nowMs) ? 'alarm_estimate_time' : 'alarm_estimate_day', {
      date: date(day),
    }),
    figure: time(timing.ringsAtMs),
    aside: t(longerTriggerKm ? 'alarm_estimate_short_lead' : 'alarm_estimate_lead', {
      duration: duration(leadMin),
    }),
  };
}

export function EstimateCard(props: Props) {
  const wording = useWording();
  const { t, km } = wording;
  const { lead, figure, aside } = headline(props, wording);
  const { timing, longerTriggerKm } = props.estimate;
  const method = t(
    usesLocation(props.draft) ? 'alarm_estimate_fallback' : 'alarm_no_location_used',
  );

  return (
    <HeroCard testID="alarm-estimate" aria-live="polite">
      <Column gap="xs">
        <Text variant="caption" tone="quiet">
          {lead}
        </Text>
        <Row wrap justify="space-between">
          <Text variant="display" tabular>
            {figure}
          </Text>
          {aside !== null && (
            <Badge label={aside} status={timing && longerTriggerKm ? 'warning' : 'neutral'} />
          )}
        </Row>
      </Column>
      {longerTriggerKm !== null && (
        <Button
          variant="secondary"
          label={t('alarm_ring_sooner', { distance: km(longerTriggerKm) })}
          onPress={() => props.onChangeTrigger(longerTriggerKm)}
        />
      )}
      <Text variant="caption" tone="quiet">
        {`${t(`alarm_estimate_${timing?.basis ?? 'pace'}`)} ${method}`}
      </Text>
    </HeroCard>
  );
}
