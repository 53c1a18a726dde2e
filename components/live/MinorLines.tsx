import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { TimelineRow } from '@/src/domain/live/timeline';
import { joined } from './stopWords';
import { TimelineLine, Track } from './TimelineLine';

type Props<Kind> = { row: Extract<TimelineRow, { kind: Kind }> };

export function DayLine({ row }: Props<'day'>) {
  const styles = useStyles(makeStyles);
  const { t, date } = useWording();
  return (
    <TimelineLine rail={<Track isCovered={row.isReached} />}>
      <Row style={styles.words}>
        <Text variant="caption" weight="semibold" tone="quiet">
          {joined(t('day_number', { day: row.dayNumber }), date(row.date))}
        </Text>
        <View style={styles.rule} />
      </Row>
    </TimelineLine>
  );
}

/** A place passed without a halt. */
export function PlaceLine({ row: { place, isReached } }: Props<'place'>) {
  const styles = useStyles(makeStyles);
  const { km } = useWording();
  const stationName = useStationName();
  const rail = (
    <>
      <Track isCovered={isReached} />
      <View style={[styles.tick, isReached && styles.passedTick]} />
    </>
  );
  return (
    <TimelineLine rail={rail}>
      <Text variant="caption" tone="quiet" style={styles.words}>
        {joined(stationName(place.code, place.name), km(place.km))}
      </Text>
    </TimelineLine>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    words: { paddingVertical: 6 },
    rule: { flex: 1, height: 1, backgroundColor: palette.line },
    tick: {
      width: 8,
      height: 8,
      marginTop: 10,
      borderRadius: radius.round,
      backgroundColor: palette.line,
    },
    passedTick: { backgroundColor: palette.text },
  });
