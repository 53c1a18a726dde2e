import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { delayStatus } from '@/components/shared/DelayBadge';
import { OwnStopBadge } from '@/components/shared/OwnStopBadge';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { StopRow } from '@/src/domain/live/timeline';
import type { Platform } from '@/src/domain/run/platforms';
import { shortPlatform } from '@/src/wording/runWording';
import { StopAlarmBadge } from './StopAlarmBadge';
import { FoldToggle } from './FoldToggle';
import { joined, stopOutcome } from './stopWords';
import { ROW_TEXT, TIME_TEXT, TimelineLine, Track } from './TimelineLine';
import { MARKER_PX, TrainMarker } from './TrainMarker';

const DOT_PX = 14;
const DOT_CENTRE_PX = 18;

interface Props {
  row: StopRow;
  isTracked: boolean;
  isSeenNow: boolean;
  ownEnd?: 'from' | 'to';
  platform?: Platform;
  alarmKm: number | null;
  onOpen: (call: string) => void;
  onToggleFold: (call: string) => void;
}

export const StopLine = memo(function StopLine(props: Props) {
  const { row, isTracked, ownEnd, platform, alarmKm } = props;
  const { stop, time } = row;
  const styles = useStyles(makeStyles);
  const wording = useWording();
  const { km, clock } = wording;
  const name = useStationName()(stop.stationCode, stop.stationName);
  const isSkipped = stop.progress === 'skipped';
  const scheduled = row.isDeparture ? stop.schDep : stop.schArr;

  const times = time && (
    <Column style={styles.times}>
      <Text
        {...TIME_TEXT}
        variant="label"
        weight={time.basis === 'actual' ? 'bold' : 'regular'}
        tone={delayStatus(time.delayMin)}
        style={isSkipped && styles.struck}
      >
        {wording.time(time.atMs)}
      </Text>
      {scheduled && time.basis !== 'timetable' && (
        <Text {...TIME_TEXT} variant="caption" tone="quiet">
          {clock(scheduled)}
        </Text>
      )}
    </Column>
  );
  const rail = (
    <>
      {!row.isFirst && <Track isCovered={row.isReached} height={DOT_CENTRE_PX} />}
      {!row.isLast && (
        <Track isCovered={row.isReached && stop.progress !== 'here'} top={DOT_CENTRE_PX} />
      )}
      {isTracked && stop.progress === 'here' ? (
        <TrainMarker isSeenNow={props.isSeenNow} style={styles.marker} />
      ) : (
        <View
          style={[
            styles.dot,
            isTracked && stop.progress === 'passed' && styles.passedDot,
            ownEnd && styles.ownDot,
            isSkipped && styles.skippedDot,
          ]}
        />
      )}
    </>
  );

  return (
    <View>
      <Tappable
        testID={`stop-${stop.stationCode}`}
        onPress={() => props.onOpen(row.key)}
        style={row.passingCount > 0 && styles.withFold}
      >
        <TimelineLine times={times} rail={rail}>
          <Column style={styles.words}>
            <Row wrap gap="xs" style={styles.title}>
              <Text {...ROW_TEXT} variant="label" tone={isSkipped ? 'quiet' : 'text'}>
                {name}
              </Text>
              <Row justify="space-between" gap="xs" style={styles.afterName}>
                <Text variant="caption" tone="quiet">
                  {stop.stationCode}
                </Text>
                {platform && !platform.former && <Badge label={shortPlatform(platform, wording)} />}
              </Row>
            </Row>
            <Text variant="caption" tone="quiet">
              {joined(!isSkipped && km(stop.distanceKm), stopOutcome(row, isTracked, wording))}
            </Text>
            {(ownEnd || platform?.former || alarmKm) && (
              <Row wrap gap="xs" style={styles.marks}>
                {platform?.former && (
                  <Badge status="warning" label={shortPlatform(platform, wording)} />
                )}
                {ownEnd && <OwnStopBadge end={ownEnd} />}
                <StopAlarmBadge triggerKm={alarmKm} />
              </Row>
            )}
          </Column>
        </TimelineLine>
      </Tappable>
      {row.passingCount > 0 && (
        <FoldToggle row={row} stationName={name} onPress={() => props.onToggleFold(row.key)} />
      )}
    </View>
  );
});

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    withFold: { minHeight: DOT_CENTRE_PX + DOT_PX + size.touch - space.xs },
    times: { paddingTop: 9 },
    words: { paddingTop: 6, paddingBottom: space.md },
    title: { minHeight: 24, rowGap: 0, alignContent: 'center' },
    afterName: { flexGrow: 1 },
    marks: { marginTop: space.xs },
    struck: { textDecorationLine: 'line-through' },
    marker: { marginTop: DOT_CENTRE_PX - MARKER_PX / 2 },
    dot: {
      width: DOT_PX,
      height: DOT_PX,
      marginTop: DOT_CENTRE_PX - DOT_PX / 2,
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: palette.quiet,
      backgroundColor: palette.card,
    },
    passedDot: { borderColor: palette.text, backgroundColor: palette.text },
    ownDot: { borderWidth: 4, borderColor: palette.status.info.ink },
    skippedDot: { borderColor: palette.status.bad.ink, backgroundColor: palette.status.bad.fill },
  });
