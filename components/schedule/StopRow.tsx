import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { delayStatus } from '@/components/shared/DelayBadge';
import { OwnStopBadge } from '@/components/shared/OwnStopBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import type { TextKey } from '@/constants/i18n';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { BestTime } from '@/src/domain/run/bestTimes';
import type { Platform } from '@/src/domain/run/platforms';
import type { ScheduleRow } from '@/src/domain/schedule/table';
import { shortPlatform } from '@/src/wording/runWording';
import { TableLine, tableSlice } from './TableLine';

interface Props {
  row: ScheduleRow;
  /** Left out when only the timetable is known. */
  platform?: Platform;
  ownEnd?: 'from' | 'to';
  isLast: boolean;
}

export const StopRow = memo(function StopRow(props: Props) {
  const { row, ownEnd, isLast } = props;
  const { stop } = row;
  const styles = useStyles(makeStyles);
  const wording = useWording();
  const { t, clock, duration, km } = wording;
  const nameOf = useStationName();
  const usual = stop.platform &&
    !row.isSkipped && { number: stop.platform, isUsual: true, former: null };
  const platform = props.platform ?? usual;
  const facts = [
    stop.stationCode,
    km(stop.distanceKm),
    stop.haltMin > 0 && t('schedule_halt', { duration: duration(stop.haltMin) }),
    platform && shortPlatform(platform, wording),
  ];
  const scheduled = (hhmm: string | null, column: TextKey) =>
    hhmm === null ? (
      <Text aria-hidden variant="label" weight="regular" tone="quiet">
        –
      </Text>
    ) : (
      <View accessible role="group" aria-label={`${t(column)} ${clock(hhmm)}`}>
        <Text variant="label" tabular>
          {clock(hhmm)}
        </Text>
      </View>
    );

  return (
    <View testID="schedule-stop" style={[styles.stop, isLast && styles.last]}>
      <TableLine
        words={<Text variant="label">{nameOf(stop.stationCode, stop.stationName)}</Text>}
        arrival={scheduled(stop.schArr, 'schedule_arrives')}
        departure={scheduled(stop.schDep, 'schedule_departs')}
      />
      <RunLines row={row} />
      <Text variant="caption" tone="quiet">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {(ownEnd || row.isAdded) && (
        <Row wrap gap="xs">
          {ownEnd && <OwnStopBadge end={ownEnd} />}
          {row.isAdded && <Badge status="warning" label={t('schedule_added')} />}
        </Row>
      )}
    </View>
  );
});

const kindOf = ({ basis }: BestTime) =>
  basis === 'actual' ? 'schedule_actual' : 'schedule_expected';

/** What the chosen run did at the stop, under the timetable's times. */
function RunLines({ row: { arrival, departure, isSkipped } }: Pick<Props, 'row'>) {
  const { t, time, delay } = useWording();
  if (isSkipped) {
    return (
      <Text variant="caption" weight="semibold" tone="bad">
        {t('schedule_skipped')}
      </Text>
    );
  }

  const inColour = ({ basis, delayMin }: BestTime, words: string) => (
    <Text
      variant="caption"
      weight={basis === 'actual' ? 'semibold' : 'regular'}
      tone={delayStatus(delayMin)}
      tabular
    >
      {words}
    </Text>
  );
  const cell = (at?: BestTime) => at && inColour(at, time(at.atMs));
  // A train at the platform has a line of each kind.
  return (['schedule_actual', 'schedule_expected'] as const).map((kind) => {
    const [arrives, departs] = [arrival, departure].map((at) =>
      at && kindOf(at) === kind ? at : undefined,
    );
    const first = arrives ?? departs;
    if (!first) return null;
    const words = (
      <Row wrap style={verdictStyle}>
        {inColour(first, `${t(kind)} ·`)}
        {inColour(first, delay(first.delayMin))}
      </Row>
    );
    return <TableLine key={kind} words={words} arrival={cell(arrives)} departure={cell(departs)} />;
  });
}

/** In a narrow column the delay moves down whole. */
const verdictStyle = { columnGap: space.xs, rowGap: 0 };

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    stop: { ...tableSlice(palette), gap: 2, paddingVertical: 10 },
    last: {
      paddingBottom: space.lg,
      borderBottomLeftRadius: radius.xl,
      borderBottomRightRadius: radius.xl,
    },
  });
