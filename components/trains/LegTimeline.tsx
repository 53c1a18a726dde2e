import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Phrases } from '@/components/shared/Phrases';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import type { TimedTrain } from '@/src/domain/between/departures';
import { istDate } from '@/src/domain/time';

const DOT = 12;
const DOT_DROP = 5;

/** One train from where it is boarded to where it is left, with `children` along the way. */
export function LegTimeline({ leg, children }: { leg: TimedTrain; children: ReactNode }) {
  const styles = useStyles(makeStyles);
  const { train, departsMs, arrivesMs } = leg;
  return (
    <Column>
      <Row align="stretch" gap="md">
        <Column align="center">
          <View style={[styles.dot, styles.firstDot]} />
          <View style={[styles.rail, styles.longRail]} />
        </Column>
        <Column fill gap="sm" style={styles.ride}>
          <Call atMs={departsMs} code={train.fromCode} name={train.fromName} />
          {children}
        </Column>
      </Row>
      <Row align="flex-start" gap="md">
        <Column align="center">
          <View style={styles.rail} />
          <View style={styles.dot} />
        </Column>
        <Column fill>
          <Call atMs={arrivesMs} code={train.toCode} name={train.toName} />
        </Column>
      </Row>
    </Column>
  );
}

function Call({ atMs, code, name }: { atMs: number; code: string; name: string }) {
  const { time, date } = useWording();
  const nameOf = useStationName();
  return (
    <Column>
      <Phrases>
        <Text weight="bold" tabular>
          {time(atMs)}
        </Text>
        <Text weight="semibold">{nameOf(code, name)}</Text>
      </Phrases>
      <Text variant="caption" tone="quiet">{`${date(istDate(atMs))} · ${code}`}</Text>
    </Column>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    dot: {
      width: DOT,
      height: DOT,
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: palette.text,
    },
    firstDot: { marginTop: DOT_DROP, backgroundColor: palette.text },
    rail: { width: 2, height: DOT_DROP, backgroundColor: palette.text },
    longRail: { flexGrow: 1 },
    ride: { paddingBottom: space.md },
  });
