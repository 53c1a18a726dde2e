import { StyleSheet, View } from 'react-native';
import { delayStatus } from '@/components/shared/DelayBadge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { heroPalette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { istDate } from '@/src/domain/time';
import type { Standing } from '@/src/domain/trip/standing';
import { ownEnd } from '@/src/domain/trip/trip';
import { dotted } from '@/src/wording/ticketWording';
import { nightBefore, platformWords } from '@/src/wording/tripWording';

/** Any larger, and "Thiruvananthapuram" breaks in two. */
const NAME_MAX_SCALE = 1.3;
const DOT_PX = 10;

/** One end above the other, so that each name has the card's whole width. */
export function TicketEnds({ standing }: { standing: Standing }) {
  return (
    <Column>
      <End standing={standing} end="from" />
      <End standing={standing} end="to" />
    </Column>
  );
}

function End({ standing, end }: { standing: Standing; end: 'from' | 'to' }) {
  const wording = useWording();
  const stationName = useStationName();
  const stop = standing[end];
  const { code, name, atMs, delayMin } = stop;
  const isFirst = end === 'from';
  const isServed = !standing.setback && standing.missedEnd !== end;
  const isToCome = isFirst ? standing.isAhead : standing.stage !== 'finished';
  const day = atMs === null ? isFirst && standing.trip.ride.boardingDate : istDate(atMs);

  return (
    <Row testID={`ticket-${end}`} align="stretch">
      <Column aria-hidden align="center">
        <View style={[styles.dot, !isFirst && styles.lastDot]} />
        {isFirst && <View style={styles.line} />}
      </Column>
      <Column fill style={isFirst && styles.gap}>
        <Row align="flex-start" justify="space-between">
          <Text variant="label" maxFontSizeMultiplier={NAME_MAX_SCALE} style={styles.name}>
            {stationName(code, name)}
          </Text>
          {atMs !== null && (
            <Text
              variant="heading"
              tabular
              maxFontSizeMultiplier={NAME_MAX_SCALE}
              style={styles.time}
            >
              {wording.time(atMs)}
            </Text>
          )}
        </Row>
        <Row wrap justify="space-between" style={styles.details}>
          <Text variant="caption" tone="quiet">
            {dotted(
              code,
              day && wording.date(day),
              atMs !== null && end === ownEnd(standing.trip) && nightBefore(wording, atMs),
              isServed && isToCome && platformWords(wording, stop),
            )}
          </Text>
          {isServed && delayMin !== null && (
            <Text
              variant="caption"
              weight="semibold"
              tone={delayStatus(delayMin)}
              style={styles.delay}
            >
              {wording.delay(delayMin)}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_PX,
    height: DOT_PX,
    marginTop: 7,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: heroPalette.text,
  },
  lastDot: { borderColor: heroPalette.accent, backgroundColor: heroPalette.accent },
  line: { flex: 1, width: 2, marginBottom: -7, backgroundColor: heroPalette.line },
  gap: { paddingBottom: space.sm },
  name: { marginTop: 2 },
  time: { flexShrink: 0 },
  delay: { marginLeft: 'auto' },
  details: { rowGap: 0 },
});
