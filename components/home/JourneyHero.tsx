import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChanceBadge } from '@/components/shared/ChanceBadge';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { heroPalette } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { isAlarmFor, phaseOf, type Journey } from '@/src/domain/pnr/journey';
import { outlookOf } from '@/src/domain/pnr/outlook';
import { runToFollow } from '@/src/domain/pnr/refresh';
import { chanceOf, mayTravel, worstPlaced } from '@/src/domain/pnr/standing';
import type { LiveStatus } from '@/src/domain/records/live';
import type { Reply } from '@/src/domain/records/reply';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { dotted, ticketSummary } from '@/src/wording/ticketWording';
import { NextStop } from './NextStop';

interface Props {
  journey: Journey;
  live: Reply<LiveStatus> | null;
  nowMs: number;
  onOpenTicket: () => void;
  onOpenRun: (screen: 'Live' | 'AlarmSetup') => void;
  onOpenAlarm: () => void;
}

export function JourneyHero({ journey, live, nowMs, onOpenTicket, onOpenRun, onOpenAlarm }: Props) {
  const { t, km, ago } = useWording();
  const activeAlarm = useStore(alarmsStore, selectActiveAlarm);
  const alarm = activeAlarm && isAlarmFor(journey, activeAlarm) ? activeAlarm : null;
  const { ticket } = journey;
  const outlook = outlookOf(journey, live, nowMs);
  const { stage, covered, platform, oldReportAt } = outlook;
  const isAboard = stage === 'riding' || stage === 'arrived';
  const isNear = runToFollow(journey, nowMs) !== null || phaseOf(journey, nowMs) === 'underWay';
  const offersAlarm = isNear && mayTravel(ticket) && (stage === 'awaited' || stage === 'riding');
  const worst = worstPlaced(ticket);
  const chance = worst && stage === 'awaited' ? chanceOf(ticket, worst, nowMs) : null;
  const remark = dotted(
    stage === 'arrived'
      ? t('home_arrived')
      : covered && t('home_km_to_go', { distance: km(covered.kmToGo) }),
    stage === 'riding' && platform && t('home_platform', { platform }),
    oldReportAt && t('home_reported', { ago: ago(oldReportAt, nowMs) }),
  );

  return (
    <HeroCard testID="journey-hero" style={styles.card}>
      <Tappable
        style={styles.main}
        onPress={isAboard || live ? () => onOpenRun('Live') : onOpenTicket}
      >
        <NextStop {...{ ticket, outlook, isAboard, nowMs }} />
      </Tappable>
      {covered ? (
        <ProgressBar fraction={covered.fraction} label={t('home_progress')} />
      ) : (
        <View style={styles.rule} />
      )}
      <Row wrap style={styles.foot}>
        {!isAboard && (
          <Text weight="semibold" style={styles.words}>
            {ticketSummary(t, ticket)}
          </Text>
        )}
        {chance !== null && (
          <Row wrap style={styles.chance}>
            <Text variant="caption" tone="quiet">
              {t('home_estimate')}
            </Text>
            <ChanceBadge probability={chance} />
          </Row>
        )}
        {remark ? (
          <Text variant="caption" tone={oldReportAt ? 'warning' : 'quiet'} style={styles.words}>
            {remark}
          </Text>
        ) : null}
        {(alarm || offersAlarm) && (
          <Tappable
            style={styles.alarm}
            onPress={alarm ? onOpenAlarm : () => onOpenRun('AlarmSetup')}
          >
            <Badge
              icon={alarm ? AlarmClockCheck : AlarmClock}
              status={alarm ? 'good' : 'neutral'}
              label={
                alarm ? t('home_alarm_at', { distance: km(alarm.triggerKm) }) : t('pnr_set_alarm')
              }
            />
          </Tappable>
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.lg, paddingBottom: space.sm },
  main: { gap: space.sm, paddingBottom: space.md },
  rule: { height: 1, backgroundColor: heroPalette.line },
  foot: { minHeight: size.touch, marginTop: space.xs, rowGap: 0, alignContent: 'center' },
  words: { flexGrow: 1, flexBasis: 112, paddingVertical: space.xs },
  chance: { maxWidth: '100%', rowGap: 0, paddingVertical: space.sm },
  alarm: { justifyContent: 'center', maxWidth: '100%', marginLeft: 'auto' },
});
