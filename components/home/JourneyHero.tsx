import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AlarmBadge } from '@/components/shared/AlarmBadge';
import { ChanceBadge } from '@/components/shared/ChanceBadge';
import type { OpenTrip } from '@/components/shared/tripLinks';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { heroPalette } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { chanceOf, worstPlaced } from '@/src/domain/pnr/party';
import { isAlarmDone, isAlarmFor } from '@/src/domain/trip/alarms';
import { needsOtherTrain, offersAlarm, type Standing } from '@/src/domain/trip/standing';
import { alarmsStore, selectChosenAlarm } from '@/src/stores/alarms';
import { dotted, ticketSummary } from '@/src/wording/ticketWording';
import { NextStop } from './NextStop';

interface Props {
  standing: Standing;
  nowMs: number;
  onOpen: OpenTrip;
  onOpenAlarm: () => void;
}

export function JourneyHero(props: Props) {
  const { standing, nowMs, onOpen } = props;
  const { t, km, ago } = useWording();
  const { trip, stage, setback, covered, oldReportAtMs, isAhead } = standing;
  const { ticket } = trip;
  const worst = ticket && worstPlaced(ticket);
  const chance = worst && isAhead ? chanceOf(ticket, worst, nowMs) : null;
  const remark = dotted(
    trip.role === 'meeting' ? t('trip_role_meeting') : !ticket && t('trip_no_pnr'),
    covered && stage === 'underWay' && t('home_km_to_go', { distance: km(covered.kmToGo) }),
    oldReportAtMs !== null && t('home_reported', { ago: ago(oldReportAtMs, nowMs) }),
  );

  return (
    <HeroCard testID="journey-hero" style={styles.card}>
      <Tappable
        style={styles.main}
        onPress={() => onOpen(isAhead || setback ? 'trip' : 'live', standing)}
      >
        <NextStop standing={standing} nowMs={nowMs} />
      </Tappable>
      {covered ? (
        <ProgressBar fraction={covered.fraction} label={t('home_progress')} />
      ) : (
        <View style={styles.rule} />
      )}
      <Row wrap style={styles.foot}>
        <Column style={styles.words}>
          {ticket && (
            <Text variant={isAhead ? 'body' : 'label'} weight="semibold">
              {ticketSummary(t, ticket)}
            </Text>
          )}
          {remark ? (
            <Text variant="caption" tone={oldReportAtMs === null ? 'quiet' : 'warning'}>
              {remark}
            </Text>
          ) : null}
        </Column>
        {chance !== null && (
          <Row wrap style={styles.chance}>
            <Text variant="caption" tone="quiet">
              {t(ticket?.passengers.length === 1 ? 'home_estimate' : 'home_estimate_all')}
            </Text>
            <ChanceBadge probability={chance} />
          </Row>
        )}
        <HeroAction {...props} />
      </Row>
    </HeroCard>
  );
}

function HeroAction({ standing, nowMs, onOpen, onOpenAlarm }: Props) {
  const { t, km } = useWording();
  const alarm = useStore(alarmsStore, selectChosenAlarm);
  const isDone = useStore(alarmsStore, ({ past }) => isAlarmDone(standing, past, nowMs));
  if (needsOtherTrain(standing)) {
    return (
      <Tappable style={styles.action} onPress={() => onOpen('otherTrains', standing)}>
        <Badge icon={ArrowLeftRight} label={t('trip_other_trains')} />
      </Tappable>
    );
  }
  if (alarm && isAlarmFor(standing.trip, alarm)) {
    return (
      <Tappable style={styles.action} onPress={onOpenAlarm}>
        <AlarmBadge label={t('home_alarm_at', { distance: km(alarm.triggerKm) })} />
      </Tappable>
    );
  }
  if (isDone || !standing.isNear || !offersAlarm(standing)) return null;
  return (
    <Tappable style={styles.action} onPress={() => onOpen('alarm', standing)}>
      <Badge icon={AlarmClock} label={t('pnr_set_alarm')} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.lg, paddingBottom: space.sm },
  main: { gap: space.sm, paddingBottom: space.md },
  rule: { height: 1, backgroundColor: heroPalette.line },
  foot: { minHeight: size.touch, marginTop: space.xs, rowGap: 0, alignContent: 'center' },
  words: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.xs },
  chance: { maxWidth: '100%', rowGap: 0, paddingVertical: space.xs },
  action: { justifyContent: 'center', maxWidth: '100%', marginLeft: 'auto' },
});
