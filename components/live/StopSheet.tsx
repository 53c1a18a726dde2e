import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { StyleSheet } from 'react-native';
import { CoachOrder } from '@/components/shared/CoachOrder';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import type { ShownRun } from '@/hooks/useLiveRun';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { bestArrival, bestDeparture } from '@/src/domain/run/bestTimes';
import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import { istDate } from '@/src/domain/time';
import { OwnStopSwitch } from './OwnStopSwitch';
import { StopAlarmBadge } from './StopAlarmBadge';
import { joined, platformWords } from './stopWords';

interface Props {
  run: ShownRun;
  stop: LiveStop;
  isToCome: boolean;
  onSetAlarm: () => void;
  onClose: () => void;
}

export function StopSheet({ run, stop, isToCome, onSetAlarm, onClose }: Props) {
  const { status: live } = run;
  const wording = useWording();
  const { t, km, duration } = wording;
  const stationName = useStationName();
  const platform = run.platforms.get(stop);
  const isSkipped = stop.progress === 'skipped';
  const coaches =
    isSkipped || stop.coachOrder === null ? undefined : live.coachOrders[stop.coachOrder];

  return (
    <Sheet
      visible
      onClose={onClose}
      title={stationName(stop.stationCode, stop.stationName)}
      subtitle={joined(
        stop.stationCode,
        km(stop.distanceKm),
        stop.haltMin > 0 && t('live_halts', { duration: duration(stop.haltMin) }),
      )}
      footer={
        <Button
          size="large"
          variant={isToCome ? 'primary' : 'secondary'}
          icon={AlarmClock}
          label={t('live_set_alarm_here')}
          onPress={onSetAlarm}
        />
      }
    >
      <Row wrap align="stretch">
        <CallTime live={live} stop={stop} isDeparture={false} />
        <CallTime live={live} stop={stop} isDeparture />
      </Row>
      <Row wrap>
        {isSkipped ? (
          <Badge status="bad" label={t('live_skipped')} />
        ) : (
          <Badge
            status={platform?.former ? 'warning' : 'neutral'}
            label={platformWords(live, stop, platform, wording)}
          />
        )}
        <StopAlarmBadge triggerKm={run.alarmKmAt(stop)} />
      </Row>
      <Column>
        <OwnStopSwitch end="from" run={run} stop={stop} isToCome={isToCome} />
        <OwnStopSwitch end="to" run={run} stop={stop} isToCome={isToCome} />
      </Column>
      {coaches && (
        <Column gap="sm">
          <SectionTitle>{t('coach_order')}</SectionTitle>
          <CoachOrder coaches={coaches} />
        </Column>
      )}
    </Sheet>
  );
}

const HEADINGS = {
  actual: ['live_arrived', 'live_departed'],
  forecast: ['live_arrival_expected', 'live_departure_expected'],
  timetable: ['live_arrival_scheduled', 'live_departure_scheduled'],
} as const;

function CallTime({
  live,
  stop,
  isDeparture,
}: {
  live: LiveStatus;
  stop: LiveStop;
  isDeparture: boolean;
}) {
  const styles = useStyles(makeStyles);
  const wording = useWording();
  const { t, clock, date } = wording;
  const time = (isDeparture ? bestDeparture : bestArrival)(live, stop);
  const scheduled = isDeparture ? stop.schDep : stop.schArr;
  if (!time) return null;
  return (
    <Column accessible align="flex-start" style={styles.call}>
      <Text variant="caption" weight="semibold" tone="quiet">
        {t(HEADINGS[time.basis][isDeparture ? 1 : 0])}
      </Text>
      <Text variant="title" tabular>
        {wording.time(time.atMs)}
      </Text>
      <Text variant="caption" tone="quiet">
        {date(istDate(time.atMs))}
        {scheduled &&
          time.basis !== 'timetable' &&
          `\n${t('live_scheduled_at', { time: clock(scheduled) })}`}
      </Text>
      {time.delayMin !== null && <DelayBadge delayMin={time.delayMin} />}
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    call: {
      flexGrow: 1,
      minWidth: '45%',
      rowGap: space.xs,
      padding: space.md,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: palette.line,
    },
  });
