import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAlarmAtRisk } from '@/hooks/useAlarmAtRisk';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { dismissAlarm, keepWatching } from '@/src/alarm/actions';
import { isFedPositions } from '@/src/alarm/positionFeed';
import { statusWords } from '@/src/alarm/statusWords';
import { destinationName } from '@/src/alarm/texts';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { alarmProgress } from '@/src/domain/alarm/progress';
import { runWarning } from '@/src/domain/alarm/report';
import { ringButtons } from '@/src/domain/alarm/ringButtons';
import { SECOND_MS } from '@/src/domain/time';
import { trainLabel } from './alarmWords';
import { DeleteButton } from './DeleteButton';
import { RunWarning } from './RunWarning';
import { StateBadge } from './StateBadge';

export function ActiveAlarmCard({ alarm, onEdit }: { alarm: Alarm; onEdit: () => void }) {
  const wording = useWording();
  const { t, km, language } = wording;
  const isSnoozed = alarm.state === 'Snoozed';
  const nowMs = useNow(isSnoozed ? SECOND_MS : undefined);
  const isAtRisk = useAlarmAtRisk();
  const station = destinationName(alarm, language);
  const way = alarmProgress(alarm, nowMs);
  const warning = runWarning(alarm);
  const { promise, status, caution } = statusWords(alarm, nowMs, wording);

  return (
    <HeroCard testID="active-alarm">
      <Row wrap justify="space-between">
        <Text
          variant="caption"
          weight="semibold"
          tone="quiet"
          numberOfLines={2}
          style={styles.beside}
        >
          {trainLabel(alarm) || t('alarm_any_train')}
        </Text>
        <StateBadge state={alarm.state} isInDoubt={isAtRisk || warning !== null} />
      </Row>
      <Column>
        <Row wrap justify="space-between" style={styles.headline}>
          <Text role="heading" aria-level={2} variant="title">
            {station}
          </Text>
          {way && (
            <Text
              testID="alarm-distance"
              variant="display"
              tone={caution ? 'quiet' : 'text'}
              tabular
            >
              {km(way.leftKm)}
            </Text>
          )}
        </Row>
        <Text variant="label" weight="regular" tone="quiet" tabular={isSnoozed}>
          {promise}
        </Text>
      </Column>
      {way && <ProgressBar label={t('alarm_progress')} fraction={way.fraction} />}
      <RunWarning warning={warning} station={station} />
      {isAtRisk && <Notice icon={TriangleAlert} status="bad" title={t('alarm_at_risk')} />}
      <Column>
        {caution ? (
          <Text variant="caption" weight="semibold" tone="warning">
            {caution}
          </Text>
        ) : null}
        <Text variant="caption" tone="quiet">
          {status}
        </Text>
      </Column>
      {alarm.state === 'Armed' && (
        <Row wrap>
          {!isFedPositions(alarm) && (
            <Button fill variant="secondary" label={t('alarm_edit')} onPress={onEdit} />
          )}
          <DeleteButton station={station} />
        </Row>
      )}
      {isSnoozed && (
        <Row wrap>
          <Button fill variant="secondary" label={t('ring_dismiss')} onPress={dismissAlarm} />
          {ringButtons(alarm, nowMs).includes('keepWatching') && (
            <Button fill variant="accent" label={t('ring_keep_watching')} onPress={keepWatching} />
          )}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  headline: { rowGap: 0 },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
