import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { RingEstimate } from '@/src/domain/alarm/estimate';
import { istDate } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

interface Props {
  estimate: RingEstimate;
  nowMs: number;
}

function headline({ estimate, nowMs }: Props, { t, date, time, duration, km }: Wording) {
  const { timing, leadMin, distanceKm } = estimate;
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
    aside: t('alarm_estimate_lead', { duration: duration(leadMin) }),
  };
}

export function EstimateCard(props: Props) {
  const wording = useWording();
  const { t } = wording;
  const { lead, figure, aside } = headline(props, wording);
  const { timing } = props.estimate;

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
          {aside !== null && <Badge label={aside} />}
        </Row>
      </Column>
      <Text variant="caption" tone="quiet">
        {`${t(`alarm_estimate_${timing?.basis ?? 'pace'}`)} ${t('alarm_estimate_fallback')}`}
      </Text>
    </HeroCard>
  );
}
